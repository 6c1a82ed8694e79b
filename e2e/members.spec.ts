import { randomUUID } from 'node:crypto';

import type { LedgerEntryPage, MemberDetailOutput } from '@/api';

import { expect, type Phone, test } from './support';

const MEMBER = { name: 'Wang Fang', phone: '13800136621' };

async function openMember(phone: Phone): Promise<void> {
  await phone.openTab('Members');
  await phone.page.getByRole('button', { name: /Wang Fang/ }).click();
}

async function payExactCash({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: /^Exact cash/ }).click();
  await expect(page.getByText('Payment received')).toBeVisible();
}

test('Acceptance check 5: top-up bonus', async ({ owner, page, phone }) => {
  const member = await owner.api.post('/members', MEMBER);
  await phone.open(owner);
  await phone.openTab('Marketing');
  await page.getByRole('button', { name: /^Card plans/ }).click();
  await page.getByRole('button', { name: 'New card plan' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Pay 100 get 120');
  await page.getByLabel('Customer pays').fill('100');
  await page.getByLabel('Bonus').fill('20');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Pay ¥100, get ¥120/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await openMember(phone);
  await page.getByRole('button', { name: 'Top up' }).click();
  await page.getByRole('button', { name: 'Collect ¥100.00' }).click();
  await payExactCash(phone);

  await expect(
    page.getByRole('button', { name: /Top-up ¥100 \+ ¥20 bonus.*\+¥120\.00.*Balance ¥120\.00/ })
  ).toBeVisible();
  expect(await owner.api.get(`/members/${member.id}`)).toMatchObject({ balanceCents: 12000 });
  const ledger = await owner.api.get<LedgerEntryPage>(`/members/${member.id}/ledger`);
  expect(ledger.items).toMatchObject([{ type: 'topup', amountCents: 12000 }]);
});

test('adding a member with a duplicate phone leads to the existing member', async ({ owner, page, phone }) => {
  await owner.api.post('/members', MEMBER);
  await phone.open(owner);
  await phone.openTab('Members');

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Name', { exact: true }).fill('Ms Wang');
  await page.getByLabel('Phone').fill('138 0013 6621');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Wang Fang already has this phone number.')).toBeVisible();
  await page.getByRole('button', { name: 'Open member' }).click();

  await expect(page.getByText(/^138\*{4}6621 · No\./)).toBeVisible();
});

test('a debt is settled in part', async ({ owner, page, phone }) => {
  const member = await owner.api.post('/members', MEMBER);
  await owner.api.post('/orders', {
    clientRef: randomUUID(),
    memberId: member.id,
    lines: [{ name: 'Fruit basket', qty: '1', unitPriceCents: 8600 }],
    payments: [{ method: 'on_account', amountCents: 8600 }],
  });
  await phone.open(owner);
  await openMember(phone);

  await page.getByRole('button', { name: 'Settle debt' }).click();
  await page.getByLabel('Amount to settle').fill('50');
  await page.getByRole('button', { name: 'Collect ¥50.00' }).click();
  await payExactCash(phone);

  await expect(page.getByRole('button', { name: /Debt settled.*−¥50\.00.*Debt ¥36\.00/ })).toBeVisible();
});

test('a paper card is entered, and its balance is returned without the bonus', async ({ owner, page, phone }) => {
  const member = await owner.api.post('/members', MEMBER);
  await phone.open(owner);
  await openMember(phone);
  await page.getByRole('button', { name: 'Enter a paper card' }).click();
  await page.getByLabel('Balance', { exact: true }).fill('900');
  await page.getByLabel('Of which bonus').fill('150');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Return balance' }).click();
  await page.getByRole('button', { name: 'Return ¥750.00' }).click();

  await expect(page.getByRole('dialog', { name: 'Balance returned' })).toContainText('¥750.00');
  expect(await owner.api.get(`/members/${member.id}`)).toMatchObject({ balanceCents: 0, bonusCents: 0 });
});

test('an erased member leaves the list and loses their identity', async ({ owner, page, phone }) => {
  const member = await owner.api.post('/members', MEMBER);
  await phone.open(owner);
  await openMember(phone);

  await page.getByRole('button', { name: 'Erase member' }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No members yet' })).toBeVisible();
  expect(await owner.api.get<MemberDetailOutput>(`/members/${member.id}`)).toMatchObject({ name: '', phone: null });
});
