import { act, screen } from '@testing-library/react-native';

import { pairFakeDevices } from '../../../dev/bluetooth';
import { advanceTime, buildClerkSession, createFakeServices, renderApp, replyWithError } from '../../../dev/testing';
import { buildOrder, buildPayment } from '../../../dev/testing/orders';
import { buildRefund, buildRefundPart } from '../../../dev/testing/refunds';
import { serveOrder } from '../../../dev/testing/serveOrder';

const route = { name: 'OrderDetail', params: { orderId: 'order-1' } } as const;

function buildPendingOrder(paidMethod: 'cash' | 'stored_value') {
  const payments = [buildPayment({ method: paidMethod, amountCents: 500 })];
  return buildOrder({ status: 'pending', paidCents: 500, dueCents: 750, refundableCents: 500, payments });
}

describe('a paid order', () => {
  it.each([
    ['Subtotal', '¥30.00'],
    ['Campaign', '−¥7.00'],
    ['Coupon · Spring', '−¥10.00'],
    ['Reduction', '−¥0.50'],
  ])('shows %s as %s', async (label, amount) => {
    const order = buildOrder({
      subtotalCents: 3000,
      discountCents: 1750,
      campaignDiscountCents: 700,
      couponDiscountCents: 1000,
      couponName: 'Spring',
      manualReductionCents: 50,
    });

    await renderApp({ server: serveOrder(order), route });

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(amount)).toBeOnTheScreen();
  });

  it('says that the debit of a cancelled payment went back', async () => {
    const returned = buildPayment({ id: 'payment-0', method: 'wechat', status: 'failed', chargeReturned: true });

    await renderApp({ server: serveOrder(buildOrder({ payments: [returned, buildPayment()] })), route });

    expect(screen.getByText('The customer was charged and has been paid back.')).toBeOnTheScreen();
  });

  it('shows the owner’s reason for closing a payment', async () => {
    const closed = buildPayment({ id: 'payment-0', method: 'wechat', status: 'failed', closeReason: 'No such trade' });

    await renderApp({ server: serveOrder(buildOrder({ payments: [closed, buildPayment()] })), route });

    expect(screen.getByText('No such trade')).toBeOnTheScreen();
  });

  it('lists a pending refund and offers no second one for the reserved amount', async () => {
    const refund = buildRefund({
      status: 'pending',
      parts: [buildRefundPart({ method: 'wechat', cashCents: 0, status: 'pending' })],
    });

    await renderApp({
      server: serveOrder(buildOrder({ kind: 'topup', lines: [], refundableCents: 0 }), [refund]),
      route,
    });

    expect(screen.getByText('Refund in progress')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
  });

  it.each([
    [[], 0],
    [['refund' as const], 1],
  ])('shows a clerk with permissions %j %d Refund buttons', async (permissions, expectedCount) => {
    await renderApp({ server: serveOrder(buildOrder()), session: buildClerkSession(permissions), route });

    expect(screen.queryAllByRole('button', { name: 'Refund' })).toHaveLength(expectedCount);
  });

  it('disables the refund while offline and says why', async () => {
    const { services } = await renderApp({ server: serveOrder(buildOrder()), route });

    act(() => services.network.isConnected.set(false));

    expect(screen.getByRole('button', { name: 'Needs a connection' })).toBeDisabled();
  });
});

describe('reprinting', () => {
  it('prints the receipt', async () => {
    const services = createFakeServices();
    await pairFakeDevices(services, ['printer']);
    const { user } = await renderApp({ server: serveOrder(buildOrder()), services, route });

    await user.press(screen.getByRole('button', { name: 'Reprint' }));
    await advanceTime(2000);

    expect(services.bluetooth.printer.getPrintedTexts()).toEqual([expect.stringContaining('7F3A9C21')]);
  });

  it('leads to Devices when no printer is paired', async () => {
    const { user, navigation } = await renderApp({ server: serveOrder(buildOrder()), route });

    await user.press(screen.getByRole('button', { name: 'Reprint' }));
    await user.press(screen.getByRole('button', { name: 'Pair a printer' }));

    expect(navigation.getCurrentRoute()?.name).toBe('Devices');
  });
});

describe('the review flag', () => {
  const order = buildOrder({ needsReview: true, reviewReasons: ['price_differs'] });

  it('shows the owner the reason and is cleared', async () => {
    const server = serveOrder(order).on('POST /orders/order-1/review', {});
    const { user } = await renderApp({ server, route });
    expect(screen.getByText('The total differs from the current prices')).toBeOnTheScreen();
    server.on('GET /orders/order-1', { ...order, needsReview: false });

    await user.press(screen.getByRole('button', { name: 'Mark as reviewed' }));
    await advanceTime(1000);

    expect(screen.queryByText('The total differs from the current prices')).toBeNull();
  });

  it('is hidden from a clerk', async () => {
    await renderApp({ server: serveOrder(order), session: buildClerkSession(['refund']), route });

    expect(screen.queryByRole('button', { name: 'Mark as reviewed' })).toBeNull();
  });
});

describe('a pending order', () => {
  it.each([
    ['cash', 0],
    ['stored_value', 1],
  ] as const)('part paid by %s shows a clerk without permission %d Cancel buttons', async (method, expectedCount) => {
    await renderApp({ server: serveOrder(buildPendingOrder(method)), session: buildClerkSession(), route });

    expect(screen.queryAllByRole('button', { name: 'Cancel order' })).toHaveLength(expectedCount);
  });

  it('shows why its cancellation was refused', async () => {
    const server = serveOrder(buildPendingOrder('cash'));
    server.on('POST /orders/order-1/cancel', replyWithError(409, 'order_not_pending'));
    const { user } = await renderApp({ server, route });

    await user.press(screen.getByRole('button', { name: 'Cancel order' }));
    await user.press(screen.getByRole('button', { name: 'Cancel order' }));

    expect(await screen.findByText('This order has already been paid or cancelled.')).toBeOnTheScreen();
  });

  it('offers to return the money again when the provider refused that after its cancellation', async () => {
    const order = buildOrder({ status: 'failed', payments: [buildPayment({ method: 'wechat' })] });
    const server = serveOrder(order).on('POST /orders/order-1/cancel', order);
    const { user } = await renderApp({ server, route });

    await user.press(screen.getByRole('button', { name: 'Return ¥12.50 again' }));

    expect(server.getRequests('POST /orders/order-1/cancel')).toHaveLength(1);
  });
});
