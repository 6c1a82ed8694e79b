import { screen } from '@testing-library/react-native';

import type { PaymentOutput } from '@/api';
import { selectCart } from '@/store/cart';

import { advanceTime } from '../../../dev/testing';
import { buildMember } from '../../../dev/testing/members';
import { renderPayment } from '../../../dev/testing/renderPayment';

const SCAN_TO_PAY = /^Scan to pay/;
const WECHAT_CODE = '134567890123456780';
const ALIPAY_CODE = '284567890123456780';

async function charge(chargeResult: Partial<PaymentOutput>) {
  const app = await renderPayment();
  app.backend.chargeResult = chargeResult;
  await app.press(SCAN_TO_PAY);
  await app.scan(WECHAT_CODE);
  return app;
}

describe('scan-to-pay', () => {
  it('charges the method that the prefix names', async () => {
    const { press, scan, server } = await renderPayment();

    await press(SCAN_TO_PAY);
    await scan(ALIPAY_CODE);

    expect(server.getRequests('POST /orders/:id/payments')).toMatchObject([
      { body: { method: 'alipay', amountCents: 4500, code: ALIPAY_CODE } },
    ]);
    expect(screen.getByText('Payment received')).toBeOnTheScreen();
  });

  it('creates no order for an unsupported code', async () => {
    const { press, scan, backend } = await renderPayment();

    await press(SCAN_TO_PAY);
    await scan('6901234567892');

    expect(screen.getByText('Unsupported payment code')).toBeOnTheScreen();
    expect(backend.orders).toEqual([]);
  });

  it('offers the owner to set up the scanned method', async () => {
    const items = [
      { method: 'wechat', status: 'ready' },
      { method: 'alipay', status: 'not_configured' },
    ];
    const { press, scan, backend } = await renderPayment({
      prepare: ({ server }) => server.on('GET /payment-accounts', { items }),
    });

    await press(SCAN_TO_PAY);
    await scan(ALIPAY_CODE);

    expect(screen.getByText('Alipay is not set up')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set up' })).toBeOnTheScreen();
    expect(backend.orders).toEqual([]);
  });

  it('counts down while the customer enters the password', async () => {
    await charge({ status: 'user_paying' });

    await advanceTime(15_000);

    expect(screen.getByText('Waiting for the customer’s password')).toBeOnTheScreen();
    expect(screen.getByText('45 s left')).toBeOnTheScreen();
  });

  it('never shows an unknown result as failed, even after 60 s', async () => {
    await charge({ status: 'pending', errorCode: 'provider_unreachable' });

    await advanceTime(61_000);

    expect(screen.getByText('Result not known yet')).toBeOnTheScreen();
  });

  it('stays on a waiting charge when the clerk goes back', async () => {
    const { navigation, getRouteName } = await charge({ status: 'user_paying' });

    navigation.goBack();

    expect(getRouteName()).toBe('Payment');
  });

  it('pays the same order in cash after a failure', async () => {
    const { press, backend } = await charge({ status: 'failed', errorCode: 'insufficient_funds' });
    expect(screen.getByText('Payment failed')).toBeOnTheScreen();

    await press('Use another method', /^Exact cash/);

    expect(backend.orders).toMatchObject([{ status: 'paid', payments: [{ status: 'failed' }, { method: 'cash' }] }]);
  });

  it('cancels the order and restores the cart when the clerk goes back after a failure', async () => {
    const { press, backend, store } = await charge({ status: 'failed', errorCode: 'declined' });

    await press('Use another method', 'Back');

    expect(backend.orders[0]?.status).toBe('failed');
    expect(selectCart(store.getState()).lines).toHaveLength(1);
  });

  it.each([
    [{ status: 'failed', chargeReturned: true }, /debited ¥45.00 and it has been returned/],
    [{ status: 'pending' }, /If WeChat Pay debited ¥45.00, it will be returned/],
  ] as const)('tells the clerk about the debit after a cancel that ends as %j', async (cancelResult, expectedText) => {
    const { press, backend } = await charge({ status: 'user_paying' });
    backend.cancelResult = cancelResult;

    await press('Cancel this payment');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('pays the remainder after a short balance', async () => {
    const { press, scan, backend } = await renderPayment({ member: buildMember({ balanceCents: 3000 }) });

    await press(/^Stored value/, SCAN_TO_PAY);
    await scan(WECHAT_CODE);

    expect(backend.payments).toMatchObject([
      { method: 'stored_value', amountCents: 3000 },
      { method: 'wechat', amountCents: 1500 },
    ]);
  });

  it('pays the first half of a split and asks for the rest', async () => {
    const { press, scan, backend } = await renderPayment();

    await press('Split', '2', '0', 'Choose a method', SCAN_TO_PAY);
    await scan(WECHAT_CODE);
    expect(screen.getByText('Total ¥45.00 · WeChat Pay ¥20.00')).toBeOnTheScreen();
    await press(/^Exact cash/);

    expect(backend.payments).toMatchObject([{ amountCents: 2000 }, { method: 'cash', amountCents: 2500 }]);
  });
});
