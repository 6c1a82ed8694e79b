import { expect, type Phone, test } from './support';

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
