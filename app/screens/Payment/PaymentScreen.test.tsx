import { screen, within } from '@testing-library/react-native';

import { advanceTime, buildSession, replyWithError } from '../../../dev/testing';
import { buildMember, buildMemberCoupon } from '../../../dev/testing/members';
import { renderPayment } from '../../../dev/testing/renderPayment';
import type { StandInOrders } from '../../../dev/testing/StandInOrders';

const CASH = /^Cash/;
const EXACT_CASH = /^Exact cash/;
const STORED_VALUE = /^Stored value/;

const listPayments = ({ payments }: StandInOrders) => payments.map(({ method, amountCents }) => [method, amountCents]);

describe('cash', () => {
  it('shows 7.50 change for 20.00 received on a 12.50 total', async () => {
    const { press } = await renderPayment({ totalCents: 1250 });

    await press(CASH, '2', '0');

    expect(screen.getByRole('status')).toHaveTextContent('Change¥7.50');
  });

  it('cannot be confirmed below the total', async () => {
    const { press } = await renderPayment({ totalCents: 1250 });

    await press(CASH, '9');

    expect(screen.getByRole('status')).toHaveTextContent('Short by¥3.50');
    expect(screen.getByRole('button', { name: 'Confirm payment' })).toBeDisabled();
  });

  it('succeeds without waiting for the server', async () => {
    const { press } = await renderPayment({
      prepare: ({ server }) => server.on('POST /orders', () => new Promise(() => {})),
    });

    await press(EXACT_CASH);

    expect(screen.getByText('Payment received')).toBeOnTheScreen();
  });

  it('ignores the second half of a double tap on Pay', async () => {
    const { user, backend } = await renderPayment();

    await user.press(screen.getByRole('button', { name: EXACT_CASH }));
    await advanceTime(1_000);

    expect(backend.orders).toEqual([]);
  });

  it('goes back from the keypad to the methods', async () => {
    const { press } = await renderPayment();

    await press(CASH, 'Back');

    expect(screen.getByText('Total due')).toBeOnTheScreen();
  });

  it('says so when the phone cannot store the sale', async () => {
    const { press, services } = await renderPayment();
    services.storage.setItem = () => Promise.reject(new Error('disk full'));

    await press(EXACT_CASH);

    expect(screen.getByText(/could not save the payment/)).toBeOnTheScreen();
  });

  it('completes a zero total without a payment', async () => {
    const { press, backend } = await renderPayment({ totalCents: 0, member: buildMember() });

    await press('Complete order');

    expect(backend.orders).toMatchObject([{ status: 'paid', payments: [] }]);
  });
});

describe('member methods', () => {
  it('are disabled without a member', async () => {
    await renderPayment();

    expect(screen.getByRole('button', { name: STORED_VALUE })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^On account/ })).toBeDisabled();
  });

  it('are absent for a top-up', async () => {
    await renderPayment({
      member: buildMember(),
      source: { type: 'topup', memberId: 'member-1', amountCents: 10_000 },
    });

    expect(screen.queryByRole('button', { name: STORED_VALUE })).toBeNull();
    expect(screen.queryByRole('button', { name: /^On account/ })).toBeNull();
  });

  it('send a cash top-up to the server, not to the queue', async () => {
    const source = { type: 'topup', memberId: 'member-1', planId: 'plan-1', amountCents: 10_000 } as const;
    const { press, server } = await renderPayment({ member: buildMember(), source });

    await press(EXACT_CASH);

    expect(server.getRequests('POST /orders')[0]?.body).toEqual({
      clientRef: expect.any(String),
      kind: 'topup',
      memberId: 'member-1',
      planId: 'plan-1',
      totalCents: 10_000,
      payments: [{ method: 'cash', amountCents: 10_000, receivedCents: 10_000 }],
    });
  });

  it('submit a short balance and the cash remainder in one request', async () => {
    const { press, server, backend } = await renderPayment({ member: buildMember({ balanceCents: 3000 }) });

    await press(STORED_VALUE, CASH, 'Confirm payment');

    expect(server.getRequests('POST /orders')).toHaveLength(1);
    expect(listPayments(backend)).toEqual([
      ['stored_value', 3000],
      ['cash', 1500],
    ]);
  });

  it('show the current balance when another till has just spent it', async () => {
    const member = buildMember({ balanceCents: 5000 });
    const { press, backend } = await renderPayment({ member });
    backend.server.on('GET /members/:id', { ...member, balanceCents: 1000 });
    backend.refuseOrder = () => replyWithError(409, 'insufficient_balance', { balanceCents: 1000 });

    await press(STORED_VALUE);

    expect(within(await screen.findByLabelText('Not enough stored value')).getByText('¥10.00')).toBeOnTheScreen();
  });

  it('name the resulting debt before charging to account', async () => {
    const { press, backend } = await renderPayment({ member: buildMember({ debtCents: 1000 }) });

    await press(/^On account/);
    expect(screen.getByText('Wang Fang will owe ¥55.00 in total.')).toBeOnTheScreen();
    await press('Charge to account');

    expect(listPayments(backend)).toEqual([['on_account', 4500]]);
  });

  it('take the server’s total after the clerk has seen that prices changed', async () => {
    const { press, backend } = await renderPayment({ member: buildMember({ balanceCents: 9000 }) });
    backend.refuseOrder = ({ totalCents }) =>
      totalCents !== 4800 && replyWithError(409, 'price_changed', { totalCents: 4800 });

    await press(STORED_VALUE);
    expect(screen.getByText(/the total is now ¥48.00/)).toBeOnTheScreen();
    await press(STORED_VALUE);

    expect(listPayments(backend)).toEqual([['stored_value', 4800]]);
  });
});

describe('coupons', () => {
  const member = buildMember({ coupons: [buildMemberCoupon()] });

  it('can be applied without returning to the cart', async () => {
    const { press, user, backend } = await renderPayment({ totalCents: 6000, member });

    await press(/^Coupons/);
    await user.press(screen.getByRole('radio'));
    await press(EXACT_CASH);

    expect(listPayments(backend)).toEqual([['cash', 5000]]);
  });

  it('are not offered below their minimum spend', async () => {
    await renderPayment({ totalCents: 4000, member });

    expect(screen.queryByRole('button', { name: /^Coupons/ })).toBeNull();
  });
});

describe('other methods and splits', () => {
  const session = buildSession({ store: { externalPaymentsEnabled: true } });

  it('has no external method until the owner enables it', async () => {
    await renderPayment();

    expect(screen.queryByRole('button', { name: /^Other method/ })).toBeNull();
  });

  it('splits between cash and an external payment', async () => {
    const { press, backend } = await renderPayment({ session });

    await press('Split', '2', '0', 'Choose a method', EXACT_CASH, /^Other method/, 'It has arrived');

    expect(listPayments(backend)).toEqual([
      ['cash', 2000],
      ['external', 2500],
    ]);
  });

  it('refuses a first part that is the whole total', async () => {
    const { press } = await renderPayment();

    await press('Split', '4', '5');

    expect(screen.getByRole('button', { name: 'Choose a method' })).toBeDisabled();
  });
});
