import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import type { MemberPage } from '@/api';

import { createOwner, expect, type Phone, test } from './support';

function readFixture(name: string): Buffer {
  return readFileSync(join(__dirname, '../server/tests/imports/fixtures', name));
}

async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function openMemberImport(phone: Phone): Promise<void> {
  await phone.openTab('Products');
  await phone.page.getByRole('button', { name: 'Import products' }).click();
  await phone.page.getByRole('button', { name: 'Members', exact: true }).click();
}

test('an owner maps an unknown column, sees the row left out and imports the rest', async ({ owner, phone, page }) => {
  await phone.open(owner);
  await phone.openTab('Products');
  await page.getByRole('button', { name: 'Import products' }).click();
  await chooseFile(page, 'goods.csv', Buffer.from('名称,条码,门店价\nWater,6901234500018,2\nOats,6.90123E+12,19.9\n'));

  await page.getByRole('button', { name: /^门店价/ }).click();
  await page.getByRole('button', { name: 'Price', exact: true }).click();
  await expect(page.getByText('Row 3 · 条码')).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 product' }).click();
  await page.getByRole('button', { name: 'Import the rest' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^Water.*6901234500018.*¥2\.00/ })).toBeVisible();
});

test('imported members are exported and import into a new store with equal totals', async ({
  owner,
  phone,
  page,
  secondPhone,
  apiUrl,
}) => {
  await phone.open(owner);
  await openMemberImport(phone);
  await chooseFile(page, 'members.xlsx', readFixture('members.xlsx'));
  await expect(page.getByText('¥1,410.57')).toBeVisible();
  await page.getByRole('button', { name: 'Import 3 members' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Manage', exact: true }).click();
  await page.getByRole('button', { name: 'Export data' }).click();
  await page.getByRole('button', { name: /^Members/ }).click();
  await expect.poll(() => phone.getSharedFiles()).toHaveLength(1);
  const [{ name = '', base64 = '' } = {}] = await phone.getSharedFiles();

  const newOwner = await createOwner(apiUrl);
  await secondPhone.open(newOwner);
  await openMemberImport(secondPhone);
  await chooseFile(secondPhone.page, name, Buffer.from(base64, 'base64'));
  await secondPhone.page.getByRole('button', { name: 'Import 3 members' }).click();
  await expect(secondPhone.page.getByText('3 members imported')).toBeVisible();

  const { items } = await newOwner.api.get<MemberPage>('/members');
  expect(items.map(({ balanceCents }) => balanceCents).sort((first, second) => first - second)).toEqual([
    7, 36_000, 105_050,
  ]);
});
