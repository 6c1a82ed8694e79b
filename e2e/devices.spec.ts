import { expect, test } from './support';
import { getPrintedTexts, pairDevice } from './support/devices';

test('the order stands and Reprint appears when the link drops halfway', async ({ owner, phone, page }) => {
  await owner.api.post('/products', { name: 'Strawberries', priceCents: 1250 });
  await phone.open(owner);
  await pairDevice(phone, 'printer');
  await phone.openTab('Checkout');
  await page.evaluate(() => window.phone?.bluetooth.printer.setFault('dropsLink'));

  await page.getByRole('button', { name: /^Strawberries, / }).click();
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await page.getByRole('button', { name: /^Exact cash/ }).click();
  await expect(page.getByText('The printer disconnected')).toBeVisible();
  await expect.poll(() => owner.api.get('/orders')).toMatchObject({ items: [{ status: 'paid' }] });

  await page.evaluate(() => window.phone?.bluetooth.printer.setFault('none'));
  await page.getByRole('button', { name: 'Reprint' }).click();
  await expect(page.getByText('Receipt printed')).toBeVisible();
  expect(await getPrintedTexts(phone)).toEqual([
    expect.not.stringContaining('Total'),
    expect.stringContaining('Total ￥12.50'),
  ]);
});
