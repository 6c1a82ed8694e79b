import { screen } from '@testing-library/react-native';

import type { PaymentAccountOutput, PaymentOutput } from '@/api';

import { advanceTime, buildSession, renderApp, replyWithError, StandInServer } from '../../../dev/testing';
import { buildPayment } from '../../../dev/testing/orders';

const ACCOUNTS: PaymentAccountOutput[] = [
  { method: 'wechat', status: 'ready', merchantIdSuffix: '0109', verifiedAt: '2026-03-01T02:00:00Z' },
  { method: 'alipay', status: 'not_configured', merchantIdSuffix: null, verifiedAt: null },
  { method: 'bestpay', status: 'unavailable', merchantIdSuffix: null, verifiedAt: null },
];

async function renderAccounts(unresolvedPayments: PaymentOutput[] = []) {
  const server = new StandInServer()
    .on('GET /payment-accounts', { items: ACCOUNTS, nextCursor: null })
    .on('GET /payments/unresolved', { items: unresolvedPayments, nextCursor: null });
  const app = await renderApp({ server, route: { name: 'PaymentAccounts' } });

  async function press(name: string | RegExp) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTime(50);
  }

  async function enterTexts(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await app.user.paste(screen.getByLabelText(label), text);
    }
  }

  return { ...app, server, press, enterTexts };
}

async function fillAlipayForm() {
  const app = await renderAccounts();
  await app.press(/Alipay/);
  await app.enterTexts({ APPID: ' 2021000122600001 ', 'Alipay public key': 'public key' });
  app.services.documentPicker.text = '-----BEGIN PRIVATE KEY-----\nfrom the file\n';
  await app.press('Choose file: App private key');
  return app;
}

describe('the account list', () => {
  it('shows the status of each method', async () => {
    await renderAccounts();

    expect(screen.getByText('Account ending 0109 · verified 2026-03-01 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Not set up')).toBeOnTheScreen();
    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });

  it("turns on payments to the store's own code", async () => {
    const { server, user } = await renderAccounts();
    server.on('PATCH /stores/current', buildSession({ store: { externalPaymentsEnabled: true } }).store);

    await user.press(screen.getByRole('switch', { name: 'Record payments to your own QR code' }));

    expect(server.getRequests('PATCH /stores/current')).toMatchObject([{ body: { externalPaymentsEnabled: true } }]);
  });
});

describe('an unresolved payment', () => {
  const payment = buildPayment({ method: 'alipay', status: 'pending', providerOrderNumber: 'A1B2C3' });

  it('shows its provider order number', async () => {
    const { press } = await renderAccounts([payment]);

    await press(/¥12\.50/);

    expect(screen.getByText('A1B2C3')).toBeOnTheScreen();
  });

  it('needs a reason to close', async () => {
    const { press } = await renderAccounts([payment]);

    await press(/¥12\.50/);
    await press('Close payment');

    expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  });

  it('is closed with the typed reason', async () => {
    const { server, press, enterTexts } = await renderAccounts([payment]);
    server.on('POST /payments/payment-1/close', payment);

    await press(/¥12\.50/);
    await enterTexts({ Reason: 'Not found' });
    await press('Close payment');

    expect(server.getRequests('POST /payments/payment-1/close')).toMatchObject([{ body: { reason: 'Not found' } }]);
  });
});

describe('entering credentials', () => {
  it('saves a pasted key and a key file, and returns to the list', async () => {
    const { server, navigation, press } = await fillAlipayForm();
    server.on('PUT /payment-accounts/alipay', ACCOUNTS[1] ?? {});

    await press('Verify and save');

    expect(server.getRequests('PUT /payment-accounts/alipay')[0]?.body).toEqual({
      appId: '2021000122600001',
      privateKey: '-----BEGIN PRIVATE KEY-----\nfrom the file',
      publicKey: 'public key',
    });
    expect(navigation.getCurrentRoute()?.name).toBe('PaymentAccounts');
  });

  it.each([
    [replyWithError(422, 'own_public_key', { field: 'publicKey' }), /This is your own public key/],
    [replyWithError(422, 'credentials_rejected'), /did not accept these details/],
  ])('keeps the typed values after the refusal %j', async (reply, expectedMessage) => {
    const { server, press } = await fillAlipayForm();
    server.on('PUT /payment-accounts/alipay', reply);

    await press('Verify and save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Alipay public key')).toHaveDisplayValue('public key');
  });

  it('checks the WeChat Pay ids before sending them', async () => {
    const { server, press, enterTexts } = await renderAccounts();

    await press(/WeChat Pay/);
    await enterTexts({ 'APIv3 key': 'too short' });
    await press('Verify and save');

    expect(screen.getByText('The APIv3 key has 32 characters')).toBeOnTheScreen();
    expect(server.getRequests('PUT /payment-accounts/wechat')).toEqual([]);
  });

  it('says why an account cannot be removed yet', async () => {
    const { server, press } = await renderAccounts();
    server.on('DELETE /payment-accounts/wechat', replyWithError(409, 'payment_account_in_use'));

    await press(/WeChat Pay/);
    await press('Remove this account');
    await press('Remove this account');

    expect(screen.getByText(/is still being checked/)).toBeOnTheScreen();
  });
});
