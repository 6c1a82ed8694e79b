import { randomUUID } from 'node:crypto';

import { expect, generatePhoneNumber, type Phone, test } from './support';

async function requestSmsCode(phone: Phone, phoneNumber: string): Promise<string> {
  await phone.open();
  await phone.page.getByRole('button', { name: 'Agree and continue' }).click();
  await phone.page.getByLabel('Mobile number').fill(phoneNumber);
  await phone.page.getByRole('button', { name: 'Get code' }).click();
  return phone.readSmsCode();
}

async function submitSmsCode({ page }: Phone, code: string): Promise<void> {
  await page.getByLabel('Verification code').fill(code);
  await page.getByRole('button', { name: 'Sign in / Register' }).click();
}

test('Acceptance check 1: new account', async ({ page, phone }) => {
  await submitSmsCode(phone, await requestSmsCode(phone, generatePhoneNumber()));
  await page.getByLabel('Store name').fill('Sunrise Fruit');
  await page.getByRole('radio', { name: 'Produce' }).click();
  await page.getByRole('button', { name: 'Open for business' }).click();

  await expect(page.getByRole('tab')).toContainText([
    'Checkout',
    'Members',
    'Products',
    'Marketing',
    'Reports',
    'More',
  ]);
  await phone.openTab('Products');
  await expect(page.getByRole('heading', { name: 'Products' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Add your first product' })).toBeVisible();
});

test('a wrong code shows an inline error, and the right code then signs in', async ({ owner, page, phone }) => {
  const code = await requestSmsCode(phone, owner.phoneNumber);

  await submitSmsCode(phone, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Wrong code. Please try again.');

  await submitSmsCode(phone, code);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('the app starts signed in without a network', async ({ owner, page, phone }) => {
  await phone.open(owner);
  await phone.setOffline(true);

  await phone.restart();

  await expect(page.getByText('Offline – cash only')).toBeVisible();
});

test('an owner sees outstanding balances, then deletes the account and the store', async ({ owner, page, phone }) => {
  const member = await owner.api.post('/members', { name: 'Wang Fang', phone: '13700137000' });
  await owner.api.post('/orders', {
    clientRef: randomUUID(),
    kind: 'topup',
    memberId: member.id,
    amountCents: 200_00,
    payments: [{ method: 'cash', amountCents: 200_00 }],
  });
  await phone.open(owner);
  await phone.openMenuEntry('Store settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('¥200.00')).toBeVisible();

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Get code' }).click();
  await page.getByLabel('Verification code').fill(await phone.readSmsCode());
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.store.id);
  expect(await owner.api.post('/dev/sign-in', { phone: owner.phoneNumber })).toMatchObject({ isNew: true });
});
