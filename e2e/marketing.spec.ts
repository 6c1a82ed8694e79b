import { expect, test } from './support';

test('a new coupon is issued to everyone in a filter', async ({ owner, page, phone }) => {
  const member = await owner.api.post('/members', { name: 'Wang Fang', phone: '13800136621' });
  await owner.api.post('/members', { name: 'Li Jianguo', phone: '13900130472' });
  await phone.open(owner);
  await phone.openTab('Marketing');

  await page.getByRole('button', { name: 'New coupon' }).click();
  await page.getByLabel('Name', { exact: true }).fill('New Year');
  await page.getByLabel('Minimum spend').fill('50');
  await page.getByLabel('Amount taken off').fill('10');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Issue to members' }).click();
  await page.getByRole('switch', { name: 'All members' }).click();
  await page.getByRole('button', { name: 'Issue to 2 members' }).click();

  await expect(page.getByRole('button', { name: /Wang Fang.*Issued/ })).toBeVisible();
  expect(await owner.api.get(`/members/${member.id}`)).toMatchObject({
    coupons: [{ name: 'New Year', value: 1000, minSpendCents: 5000, status: 'issued' }],
  });
});

test('a discount campaign prices the cart until it is switched off', async ({ owner, page, phone }) => {
  await owner.api.post('/products', { name: 'Strawberries', priceCents: 3000 });
  await phone.open(owner);
  await page.getByRole('button', { name: /^Strawberries, / }).click();
  const cartBar = page.getByRole('button', { name: /^Cart, / });

  await phone.openTab('Marketing');
  await page.getByRole('button', { name: 'New', exact: true }).click();
  await page.getByRole('button', { name: 'New campaign' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Weekend');
  await page.getByRole('textbox', { name: 'Discount' }).fill('10');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Weekend.*Running/ })).toBeVisible();
  await phone.openTab('Checkout');
  await expect(cartBar).toContainText('¥27.00');

  await phone.openTab('Marketing');
  await page.getByRole('switch', { name: 'Weekend' }).click();
  await phone.openTab('Checkout');
  await expect(cartBar).toContainText('¥30.00');
});
