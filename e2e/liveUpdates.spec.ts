import { type Account, createClerk, expect, type Phone, test } from './support';

async function openCheckoutWithApples(owner: Account, phone: Phone): Promise<string> {
  const product = await owner.api.post('/products', { name: 'Apples', priceCents: 12_50 });
  await phone.open(await createClerk(owner));
  await expect(phone.page.getByRole('button', { name: /^Apples, .*12\.50/ })).toBeVisible();
  return product.id;
}

test("a price that the owner changes shows on the clerk's phone", async ({ owner, page, phone, secondPhone }) => {
  await openCheckoutWithApples(owner, secondPhone);
  await phone.open(owner);
  await phone.openTab('Products');

  await page.getByRole('button', { name: /Apples/ }).click();
  await page.getByLabel(/^Price/).fill('9.90');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(secondPhone.page.getByRole('button', { name: /^Apples, .*9\.90/ })).toBeVisible();
});

test('a phone that was offline catches up when it reconnects', async ({ owner, page, phone }) => {
  const productId = await openCheckoutWithApples(owner, phone);
  await phone.setOffline(true);
  await owner.api.patch(`/products/${productId}`, { priceCents: 9_90 });

  await phone.setOffline(false);

  await expect(page.getByRole('button', { name: /^Apples, .*9\.90/ })).toBeVisible();
});
