import { act, screen } from '@testing-library/react-native';

import { selectCart } from '@/store/cart';
import { selectUploadCount } from '@/store/orderQueue';

import { advanceTime, buildClerkSession, renderApp } from '../../../dev/testing';
import { buildMember } from '../../../dev/testing/members';
import { buildOrder, buildPayment } from '../../../dev/testing/orders';
import { renderPayment } from '../../../dev/testing/renderPayment';
import type { StandInOrders } from '../../../dev/testing/StandInOrders';

const CASH = /^Cash/;
const EXACT_CASH = /^Exact cash/;
const STORED_VALUE = /^Stored value/;

const listPayments = ({ payments }: StandInOrders) => payments.map(({ method, amountCents }) => [method, amountCents]);

describe('offline', () => {
  it('disables scan-to-pay and says why', async () => {
    const { services } = await renderPayment();

    act(() => services.network.isConnected.set(false));

    const scanButton = screen.getByRole('button', { name: /^Scan to pay/ });
    expect(scanButton).toBeDisabled();
    expect(scanButton).toHaveTextContent(/Needs a connection/);
    expect(screen.getByText('Offline – cash only')).toBeOnTheScreen();
  });

  it('queues a member’s cart as a cash sale without the member', async () => {
    const { press, services, store } = await renderPayment({ member: buildMember() });
    act(() => services.network.isConnected.set(false));
    expect(screen.getByRole('button', { name: EXACT_CASH })).toBeDisabled();

    await press('Continue without member', EXACT_CASH);

    expect(selectUploadCount(store.getState())).toBe(1);
  });
});

describe('a request without an answer', () => {
  async function loseReply() {
    const app = await renderPayment({ member: buildMember({ balanceCents: 9000 }) });
    app.backend.faults = ['lostReply'];
    await app.press(STORED_VALUE);
    return app;
  }

  it('offers no method until the retry shows success', async () => {
    await loseReply();
    expect(screen.getByText('Not confirmed yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: CASH })).toBeNull();

    await advanceTime(3_000);

    expect(screen.getByText('Payment received')).toBeOnTheScreen();
  });

  it('can be set aside, and Checkout then reports its result', async () => {
    const { press, store } = await loseReply();

    await press('Set aside and continue');
    await advanceTime(3_000);

    expect(selectCart(store.getState()).lines).toEqual([]);
    expect(screen.getByText(/¥45.00 is paid/)).toBeOnTheScreen();
  });

  it('is reopened after a restart', async () => {
    const { services, server } = await loseReply();
    server.isAnswering = false;
    screen.unmount();

    await renderApp({ services, server });

    expect(await screen.findByText('Not confirmed yet')).toBeOnTheScreen();
  });
});

describe('a pending order', () => {
  const source = { type: 'order', orderId: 'order-1' } as const;
  const prepare = ({ orders }: StandInOrders) =>
    orders.push(
      buildOrder({
        status: 'pending',
        totalCents: 4500,
        paidCents: 2000,
        dueCents: 2500,
        payments: [buildPayment({ amountCents: 2000 })],
      })
    );

  it('is resumed with its remainder', async () => {
    const { press, backend } = await renderPayment({ source, prepare });

    await press(EXACT_CASH);

    expect(listPayments(backend)).toEqual([
      ['cash', 2000],
      ['cash', 2500],
    ]);
  });

  it('can be cancelled when leaving', async () => {
    const { press, backend, getRouteName } = await renderPayment({ source, prepare });

    await press('Back', 'Cancel order');

    expect(backend.orders[0]?.status).toBe('failed');
    expect(getRouteName()).toBe('Checkout');
  });

  it('cannot be cancelled after a cash payment by a clerk who may not refund', async () => {
    const { press } = await renderPayment({ source, prepare, session: buildClerkSession() });

    await press('Back');

    expect(screen.getByRole('button', { name: 'Keep for later' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });
});
