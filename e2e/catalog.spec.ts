import type { Page } from '@playwright/test';

import type { ProductOutput, ProductPage } from '@/api';

import { expect, test } from './support';

// A 1 × 1 pixel PNG image.
const PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64'
);

async function choosePhoto(page: Page, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('an owner adds a product with a photo after correcting a wrong file and a duplicate barcode', async ({
  owner,
  phone,
  page,
}) => {
  await owner.api.post('/products', { name: 'Oats', priceCents: 1990, barcode: '012345678905' });
  await phone.open(owner);
  await phone.openTab('Products');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Cherries');
  await page.getByRole('textbox', { name: 'Price per kg' }).fill('89');

  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toContainText('This file is not a photo');
  await choosePhoto(page, PHOTO);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await phone.scan('0012345678905');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('“Oats” already has this barcode');
  await page.getByRole('textbox', { name: 'Barcode', exact: true }).fill('6901234500025');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  const row = page.getByRole('button', { name: /^Cherries.*¥89\.00/ });
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 1);
  const { items } = await owner.api.get<ProductPage>('/products?search=Cherries');
  expect(items).toMatchObject([{ barcode: '6901234500025', weighed: true, unit: 'kg' }]);
});

test('a stock receipt raises the stock, sets the cost and appears in the history', async ({ owner, phone, page }) => {
  const { id } = await owner.api.post('/products', { name: 'Oats', priceCents: 1990, unit: 'bag', stock: '2' });
  await phone.open(owner);
  await phone.openTab('Products');
  await page.getByRole('button', { name: /^Oats.*Stock 2 bag/ }).click();
  await page.getByRole('button', { name: /^Current stock/ }).click();

  await page.getByRole('button', { name: 'Receive', exact: true }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('10');
  await page.getByRole('textbox', { name: 'Cost per bag' }).fill('12.35');
  await page.getByRole('button', { name: 'Receive 1 product' }).click();

  await expect(page.getByText('+10 bag')).toBeVisible();
  await expect(page.getByText('12 bag left')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('textbox', { name: 'Cost', exact: true })).toHaveValue('12.35');
  expect(await owner.api.get<ProductOutput>(`/products/${id}`)).toMatchObject({ stock: '12', costCents: 1235 });
});
