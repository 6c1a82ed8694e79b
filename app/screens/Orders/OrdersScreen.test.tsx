import { act, screen } from '@testing-library/react-native';

import type { OrderDayOutput, OrderOutput } from '@/api';
import type { OrdersStackParams } from '@/navigation/screens/orders';
import { queueCashSale } from '@/store/orderQueue';

import {
  advanceTime,
  buildClerkSession,
  NO_REPLY,
  renderApp,
  replyWithError,
  StandInServer,
} from '../../../dev/testing';
import { buildOrder, buildOrderLine, buildPayment } from '../../../dev/testing/orders';
import { fillCart } from '../../../dev/testing/sales';

const TODAY: OrderDayOutput = { date: '2026-03-10', orderCount: 128, totalCents: 428600 };
const QUEUED_CLIENT_REF = 'ab12cd34-0000-4000-8000-000000000000';

function serveOrders(items: OrderOutput[] = [], days = [TODAY]): StandInServer {
  return new StandInServer().on('GET /orders', { items, days, nextCursor: null });
}

function renderOrders(server: StandInServer, params?: OrdersStackParams['Orders']) {
  return renderApp({ server, route: { name: 'Orders', params } });
}

function getLastQuery(server: StandInServer) {
  return server.getRequests('GET /orders').at(-1)?.query;
}

async function renderWithQueuedSale(server: StandInServer) {
  const app = await renderOrders(server);
  await act(async () => {
    fillCart(app.store, 2140);
    const payments = [{ method: 'cash' as const, amountCents: 2140, receivedCents: 2140 }];
    await app.store.dispatch(queueCashSale({ clientRef: QUEUED_CLIENT_REF, payments }));
  });
  await advanceTime(50);
  return app;
}

describe('the order list', () => {
  it('opens on today and offers Checkout when there is no sale', async () => {
    const server = serveOrders();

    await renderOrders(server);

    expect(getLastQuery(server)).toEqual({ from: '2026-03-10', to: '2026-03-10' });
    expect(screen.getByText('No sales in this period')).toBeOnTheScreen();
  });

  it("groups orders by day under the server's totals", async () => {
    const yesterday = { date: '2026-03-09', orderCount: 1, totalCents: 1250 };

    await renderOrders(
      serveOrders([buildOrder(), buildOrder({ id: 'order-2', businessDate: '2026-03-09' })], [TODAY, yesterday])
    );

    expect(screen.getByRole('heading', { name: 'Tue, Mar 10' })).toBeOnTheScreen();
    expect(screen.getByText('128 orders · ¥4,286.00')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Mon, Mar 9' })).toBeOnTheScreen();
  });

  it.each<[string, Partial<OrderOutput>]>([
    ['Other item', { lines: [buildOrderLine({ name: '' })] }],
    ['Strawberries… 3 items', { lines: [buildOrderLine(), buildOrderLine(), buildOrderLine()] }],
    ['Top-up · 100 + 20', { kind: 'topup', planName: '100 + 20', lines: [] }],
    ['11:42 · Cash + Alipay', { payments: [buildPayment(), buildPayment({ method: 'alipay' })] }],
    ['11:42 · Cash', { payments: [buildPayment({ method: 'wechat', succeededAt: null }), buildPayment()] }],
  ])('describes an order as "%s"', async (expectedText, overrides) => {
    await renderOrders(serveOrders([buildOrder(overrides)]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('passes a linked filter to the server until its pill is removed', async () => {
    const server = serveOrders();
    const { user } = await renderOrders(server, { from: '2026-03-01', to: '2026-03-10', hasCoupon: true });
    const linkedQuery = getLastQuery(server);

    await user.press(screen.getByRole('button', { name: 'Remove filter: With a coupon' }));

    expect(linkedQuery).toEqual({ from: '2026-03-01', to: '2026-03-10', hasCoupon: true });
    expect(getLastQuery(server)).toEqual({ from: '2026-03-01', to: '2026-03-10' });
  });

  it('names the member of a linked filter, and sends only the id', async () => {
    const server = serveOrders();

    await renderOrders(server, { memberId: 'member-1', subjectName: 'Wang Fang' });

    expect(screen.getByText('Member: Wang Fang')).toBeOnTheScreen();
    expect(getLastQuery(server)).toEqual({ memberId: 'member-1' });
  });

  it('searches every date for a number typed in full width', async () => {
    const server = serveOrders();
    const { user } = await renderOrders(server);

    await user.press(screen.getByRole('button', { name: 'Search' }));
    await user.paste(screen.getByLabelText('Order number on the receipt'), '７ｆ３ａ');
    await advanceTime(300);

    expect(getLastQuery(server)).toEqual({ number: '7F3A' });
  });

  it('loads again after an error', async () => {
    const server = new StandInServer().on('GET /orders', replyWithError(503, 'service_unavailable'));
    const { user } = await renderOrders(server);
    server.on('GET /orders', { items: [buildOrder()], days: [TODAY], nextCursor: null });

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('11:42 · Cash')).toBeOnTheScreen();
  });
});

describe('queued sales', () => {
  it('lists a sale that is waiting to upload', async () => {
    await renderWithQueuedSale(serveOrders().on('POST /orders', NO_REPLY));

    expect(screen.getByText('To upload')).toBeOnTheScreen();
    expect(screen.getByText('1 order · ¥21.40')).toBeOnTheScreen();
  });

  it('lists a sale once when its upload was applied but not answered', async () => {
    const uploadedOrder = buildOrder({ clientRef: QUEUED_CLIENT_REF, totalCents: 2140 });

    await renderWithQueuedSale(serveOrders([uploadedOrder]).on('POST /orders', NO_REPLY));

    expect(screen.getAllByRole('button', { name: /¥21\.40/ })).toHaveLength(1);
  });

  it('counts a rejected sale', async () => {
    await renderWithQueuedSale(serveOrders().on('POST /orders', replyWithError(422, 'inconsistent_amounts')));

    expect(screen.getByText('1 cash sale could not be uploaded')).toBeOnTheScreen();
  });

  it("shows the server's order once a rejected sale has been uploaded again", async () => {
    const server = serveOrders().on('POST /orders', replyWithError(422, 'inconsistent_amounts'));
    const { user } = await renderWithQueuedSale(server);
    await user.press(screen.getByRole('button', { name: /Upload failed/ }));
    expect(screen.getByText(/The amounts of this sale do not add up/)).toBeOnTheScreen();
    const order = buildOrder({ clientRef: QUEUED_CLIENT_REF });
    server.on('POST /orders', order).on('GET /orders/order-1', order);
    server.on('GET /orders', { items: [order], days: [TODAY], nextCursor: null });

    await user.press(screen.getByRole('button', { name: 'Upload again' }));

    expect(await screen.findByRole('button', { name: 'Refund' })).toBeOnTheScreen();
  });
});

describe('orders that need attention', () => {
  it('shows pending orders of every date', async () => {
    const server = serveOrders().on('GET /orders/attention', { pendingCount: 2, needsReviewCount: 0 });
    const { user } = await renderOrders(server);

    await user.press(screen.getByRole('button', { name: 'View' }));

    expect(getLastQuery(server)).toEqual({ status: 'pending' });
  });

  it('lets the owner filter the sales to review and clear them all', async () => {
    const server = serveOrders()
      .on('GET /orders/attention', { pendingCount: 0, needsReviewCount: 3 })
      .on('POST /orders/review', { pendingCount: 0, needsReviewCount: 0 });
    const { user } = await renderOrders(server);

    await user.press(screen.getByRole('button', { name: 'View' }));
    await user.press(screen.getByRole('button', { name: 'Mark all as reviewed' }));
    await user.press(screen.getByRole('button', { name: 'Mark all as reviewed' }));

    expect(getLastQuery(server)).toEqual({ needsReview: true });
    expect(server.getRequests('POST /orders/review')).toHaveLength(1);
  });

  it('does not ask for unresolved payments as a clerk', async () => {
    const server = serveOrders();

    await renderApp({ server, session: buildClerkSession(), route: { name: 'Orders' } });

    expect(server.getRequests('GET /payments/unresolved')).toEqual([]);
  });
});
