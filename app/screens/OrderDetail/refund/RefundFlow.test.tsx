import { act, screen } from '@testing-library/react-native';

import { type OrderOutput, type RefundOutput, topicsChanged } from '@/api';

import { pairFakeDevices } from '../../../../dev/bluetooth';
import { parseEscPos } from '../../../../dev/bluetooth/parseEscPos';
import { advanceTime, buildSession, createFakeServices, NO_REPLY, replyWithError } from '../../../../dev/testing';
import { buildOrder, buildOrderLine, buildPayment } from '../../../../dev/testing/orders';
import { buildRefund, buildRefundLine, buildRefundPart } from '../../../../dev/testing/refunds';
import { PREVIEW_ROUTE, REFUND_ROUTE, renderRefund } from '../../../../dev/testing/renderRefund';

const REPLY_LATENCY_MS = 500;
const TWO_LINE_ORDER = buildOrder({
  lines: [
    buildOrderLine({ qty: '3', refundedQty: '1' }),
    buildOrderLine({ id: 'line-2', name: 'Grapes', unit: 'kg', weighed: true, qty: '0.456' }),
  ],
});

async function openSheet(order?: OrderOutput, preview?: object) {
  const app = await renderRefund({ order, preview });
  await app.press('Refund');
  return app;
}

describe('refunding by line', () => {
  it('cannot be confirmed before a line is selected', async () => {
    await openSheet(TWO_LINE_ORDER);

    expect(screen.getByRole('button', { name: 'Confirm refund' })).toBeDisabled();
  });

  it('selects all that remains of each line', async () => {
    const { press, getRefundBodies } = await openSheet(TWO_LINE_ORDER);

    await press('Select all');
    await press('Refund ¥12.50');

    const lines = [
      { orderLineId: 'line-1', qty: '2' },
      { orderLineId: 'line-2', qty: '0.456' },
    ];
    expect(getRefundBodies()).toEqual([{ clientRef: expect.any(String), lines, restock: true }]);
  });

  it('sends a typed weight without restocking', async () => {
    const { press, enterText, getRefundBodies } = await openSheet(TWO_LINE_ORDER);

    await press(/Grapes/, 'checkbox');
    await enterText('Quantity of Grapes to return', '０。２');
    await press('Return the goods to stock', 'switch');
    await press('Refund ¥12.50');

    expect(getRefundBodies()).toMatchObject([{ lines: [{ orderLineId: 'line-2', qty: '0.2' }], restock: false }]);
  });

  it('refuses more than was sold', async () => {
    const { press, enterText } = await openSheet(TWO_LINE_ORDER);

    await press(/Grapes/, 'checkbox');
    await enterText('Quantity of Grapes to return', '0.457');

    expect(screen.getByText('Enter a quantity above 0, up to 0.456 kg')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm refund' })).toBeDisabled();
  });

  it('cannot be confirmed while the preview belongs to an earlier selection', async () => {
    const { server, press } = await openSheet(buildOrder({ lines: [buildOrderLine({ qty: '2' })] }));
    server.on(PREVIEW_ROUTE, () => new Promise(() => undefined));

    await press('Decrease Strawberries');

    expect(screen.getByRole('button', { name: 'Refund ¥12.50' })).toBeDisabled();
  });
});

describe('refunding by amount', () => {
  const payments = [
    buildPayment({ amountCents: 250 }),
    buildPayment({ id: 'payment-2', method: 'alipay', amountCents: 1000 }),
  ];

  it('goes to the selected payment', async () => {
    const { press, enterText, getRefundBodies } = await openSheet(buildOrder({ payments }));

    await press('By amount');
    await press(/Alipay/, 'radio');
    await enterText('Refund amount', '8');
    await press(/^Refund ¥/);

    expect(getRefundBodies()).toMatchObject([{ paymentId: 'payment-2', amountCents: 800 }]);
  });

  it('is capped by that payment', async () => {
    const { press, enterText } = await openSheet(buildOrder({ payments }));

    await press('By amount');
    await enterText('Refund amount', '2.51');

    expect(screen.getByText('Enter an amount above 0, up to ¥2.50')).toBeOnTheScreen();
  });

  it.each(['topup', 'card', 'debt_settlement'] as const)('leaves the amount of a %s to the server', async (kind) => {
    const { press, getRefundBodies } = await openSheet(buildOrder({ kind, lines: [] }));

    await press('Refund ¥12.50');

    expect(getRefundBodies()).toEqual([{ clientRef: expect.any(String) }]);
  });
});

describe('the preview', () => {
  it.each<[string, string, Partial<RefundOutput>]>([
    ['Off the member’s debt', '¥10.00', { parts: [buildRefundPart({ method: 'on_account', cashCents: 250 })] }],
    ['Give back in cash', '¥2.50', { parts: [buildRefundPart({ method: 'on_account', cashCents: 250 })] }],
    ['Points taken back', '12', { pointsDelta: -12 }],
    ['Coupon', 'Goes back to the member', { couponReturned: true }],
    ['Visits back to the card', '4', { visitCount: 4 }],
    ['Off the member’s balance', '¥120.00', { balanceRemovedCents: 12000 }],
    ['Back in stock', 'Strawberries × 2', { restock: true, lines: [buildRefundLine({ qty: '2', tracksStock: true })] }],
    ['Member card', 'Cancelled for good', { cardCancelled: true }],
  ])('shows "%s" as %s', async (label, value, effects) => {
    await openSheet(buildOrder(), buildRefund(effects));

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(value)).toBeOnTheScreen();
  });

  it('explains a refusal before the clerk confirms', async () => {
    await openSheet(buildOrder({ kind: 'topup', lines: [] }), replyWithError(409, 'topup_already_spent'));

    expect(screen.getByText(/Part of this top-up has been spent/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Confirm refund' })).toBeDisabled();
  });
});

describe('the result', () => {
  it('opens the drawer for cash when automatic printing is off', async () => {
    const services = createFakeServices();
    await pairFakeDevices(services, ['printer']);
    const { press } = await renderRefund({ services, session: buildSession({ store: { autoPrint: false } }) });
    await press('Refund');

    await press('Refund ¥12.50');
    await advanceTime(5000);

    expect(services.bluetooth.printer.jobs.map(parseEscPos)).toMatchObject([{ lines: [], isDrawerOpened: true }]);
  });

  it('says why the provider refused', async () => {
    const { server, press } = await openSheet();
    const part = buildRefundPart({
      method: 'wechat',
      cashCents: 0,
      status: 'failed',
      errorCode: 'merchant_balance_insufficient',
    });
    server.on(REFUND_ROUTE, buildRefund({ status: 'failed', parts: [part] }));

    await press('Refund ¥12.50');

    expect(screen.getByRole('heading', { name: 'Refund failed' })).toBeOnTheScreen();
    expect(screen.getByText(/does not hold enough to refund/)).toBeOnTheScreen();
  });

  it('repeats an unanswered request unchanged, also after the dialog was closed', async () => {
    const { server, press, getRefundBodies } = await openSheet();
    server.on(REFUND_ROUTE, NO_REPLY);
    await press('Refund ¥12.50');
    await press('Close');
    server.on(REFUND_ROUTE, buildRefund());
    await advanceTime(10_000);

    await press('Refund');
    await press('Retry');

    const [firstBody, secondBody] = getRefundBodies();
    expect(secondBody).toEqual(firstBody);
    expect(screen.getByRole('heading', { name: 'Refund complete' })).toBeOnTheScreen();
  });

  it('gives a second refund of the same selection its own clientRef', async () => {
    const { press, getRefundBodies } = await openSheet();

    for (const name of ['Refund ¥12.50', 'Done', 'Refund', 'Refund ¥12.50']) {
      await press(name);
    }

    const [firstBody, secondBody] = getRefundBodies();
    expect(secondBody).toBeDefined();
    expect(secondBody).not.toEqual(firstBody);
  });
});

describe('the preview after confirming', () => {
  it.each([
    ['succeeds', buildRefund()],
    ['gets no reply', NO_REPLY],
  ])('is not requested again when the refund %s', async (_outcome, reply) => {
    const { server, press } = await openSheet();
    server.on(REFUND_ROUTE, () => new Promise((resolve) => setTimeout(() => resolve(reply), REPLY_LATENCY_MS)));
    const previewCount = server.getRequests(PREVIEW_ROUTE).length;

    await press('Refund ¥12.50');
    await advanceTime(REPLY_LATENCY_MS);

    expect(screen.queryByRole('button', { name: 'Refund ¥12.50' })).toBeNull();
    expect(server.getRequests(PREVIEW_ROUTE)).toHaveLength(previewCount);
  });

  it('is not requested again when a live event arrives before the reply', async () => {
    const { server, store, press } = await openSheet();
    server.on(REFUND_ROUTE, () => new Promise(() => undefined));
    const previewCount = server.getRequests(PREVIEW_ROUTE).length;
    await press('Refund ¥12.50');

    await act(async () => store.dispatch(topicsChanged(['orders'])));
    await advanceTime(50);

    expect(server.getRequests(PREVIEW_ROUTE)).toHaveLength(previewCount);
    expect(screen.getByRole('button', { name: 'Refund ¥12.50' })).toBeBusy();
  });

  it('is requested again when the refund is refused', async () => {
    const { server, press } = await openSheet();
    server.on(REFUND_ROUTE, replyWithError(409, 'conflict')).on(PREVIEW_ROUTE, buildRefund({ amountCents: 500 }));

    await press('Refund ¥12.50');

    expect(screen.getByRole('button', { name: 'Refund ¥5.00' })).toBeEnabled();
  });
});
