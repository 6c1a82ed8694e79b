import fc from 'fast-check';

import {
  cancelCharge,
  cancelOrder,
  closeSession,
  getPhase,
  selectClientRefToReopen,
  selectPaymentSession,
  submitOrder,
  submitTenders,
  type Tender,
} from '.';
import { buildSession, replyWithError, StandInServer, startAppStore } from '../../../dev/testing';
import { buildMember } from '../../../dev/testing/members';
import { fillCart } from '../../../dev/testing/sales';
import { type NetworkFault, StandInOrders } from '../../../dev/testing/StandInOrders';
import { signIn } from '../auth/thunks';
import { selectCart, selectHeldCarts, selectOrderRequest } from '../cart';

const CLIENT_REF = 'order-ref';
const STORED_VALUE: Tender = { method: 'stored_value', amountCents: 4500 };
const CASH: Tender = { method: 'cash', amountCents: 4500 };
const WECHAT: Tender = { method: 'wechat', amountCents: 4500, code: '134567890123456780' };

type Till = Awaited<ReturnType<typeof startTill>>;

async function startTill(faults: NetworkFault[] = []) {
  const member = buildMember({ balanceCents: 10_000 });
  const backend = new StandInOrders(new StandInServer(), member);
  backend.faults = faults;
  const app = await startAppStore({ server: backend.server });
  fillCart(app.store, 4500, member);
  return { ...app, backend };
}

async function restart(till: Till): Promise<Till> {
  return { ...till, ...(await startAppStore({ server: till.server, services: till.services })) };
}

function submitCart({ store }: Till, ...tenders: Tender[]): Promise<void> {
  const order = { ...selectOrderRequest(store.getState()), clientRef: CLIENT_REF };
  return store.dispatch(submitOrder({ order, cart: selectCart(store.getState()), tenders }));
}

async function startWaitingCharge(): Promise<Till> {
  const till = await startTill();
  till.backend.chargeResult = { status: 'user_paying' };
  await submitCart(till, WECHAT);
  return till;
}

const getSession = ({ store }: Till) => selectPaymentSession(store.getState(), CLIENT_REF);
const getCartLines = ({ store }: Till) => selectCart(store.getState()).lines;

function getCurrentPhase(till: Till) {
  const session = getSession(till);
  return session && getPhase(session);
}

describe('submitting an order', () => {
  it('sends one request for a double tap', async () => {
    const till = await startTill();

    await Promise.all([submitCart(till, STORED_VALUE), submitCart(till, STORED_VALUE)]);

    expect(till.server.getRequests('POST /orders')).toHaveLength(1);
    expect(getCurrentPhase(till)).toBe('paid');
  });

  it('sends nothing when the request cannot be stored', async () => {
    const till = await startTill();
    await jest.advanceTimersByTimeAsync(0);
    till.services.storage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(submitCart(till, STORED_VALUE)).rejects.toThrow('disk full');

    expect(till.server.getRequests('POST /orders')).toEqual([]);
    expect(getCartLines(till)).toHaveLength(1);
  });

  it('gives the cart back after a refusal', async () => {
    const till = await startTill();
    till.backend.refuseOrder = () => replyWithError(409, 'insufficient_balance');
    await submitCart(till, STORED_VALUE);

    await till.store.dispatch(closeSession(CLIENT_REF));

    expect(selectCart(till.store.getState())).toMatchObject({
      lines: [{ name: 'Strawberries' }],
      member: { name: 'Wang Fang' },
    });
  });

  it('does not repeat a request that a 401 answered', async () => {
    const till = await startTill();
    till.backend.refuseOrder = () => replyWithError(401, 'not_signed_in');
    await submitCart(till, STORED_VALUE);

    await till.store.dispatch(signIn('new-token', buildSession()));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(till.server.getRequests('POST /orders')).toHaveLength(1);
    expect(getCurrentPhase(till)).toBe('refused');
  });

  it('deletes the stored session once its paid order has been seen', async () => {
    const till = await startTill();
    await submitCart(till, STORED_VALUE);

    await till.store.dispatch(closeSession(CLIENT_REF));

    expect(getSession(await restart(till))).toBeUndefined();
  });
});

describe('a request without an answer', () => {
  it('sets the cart aside, and cannot be closed', async () => {
    const till = await startTill(['lostReply']);
    await submitCart(till, STORED_VALUE);

    await till.store.dispatch(closeSession(CLIENT_REF));

    expect(getCurrentPhase(till)).toBe('unconfirmed');
    expect(getCartLines(till)).toEqual([]);
  });

  it.each<NetworkFault>(['lostRequest', 'lostReply'])(
    'is repeated unchanged after a %s and a restart',
    async (fault) => {
      const firstRun = await startTill([fault]);
      await submitCart(firstRun, STORED_VALUE);

      const till = await restart(firstRun);

      const [firstRequest, secondRequest] = till.server.getRequests('POST /orders');
      expect(secondRequest?.body).toEqual(firstRequest?.body);
      expect(till.backend.payments).toHaveLength(1);
      expect(getCurrentPhase(till)).toBe('paid');
    }
  );

  it('stays unconfirmed when its retry gets a 500', async () => {
    const till = await startTill(['lostRequest']);
    await submitCart(till, STORED_VALUE);
    till.backend.refuseOrder = () => replyWithError(500, 'internal_error');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getCurrentPhase(till)).toBe('unconfirmed');
  });

  it('keeps both carts when it is refused during the next sale', async () => {
    const till = await startTill(['lostRequest']);
    await submitCart(till, STORED_VALUE);
    fillCart(till.store, 300);
    till.backend.refuseOrder = () => replyWithError(409, 'price_changed');
    await jest.advanceTimersByTimeAsync(3_000);

    await till.store.dispatch(closeSession(CLIENT_REF));

    const carts = [selectCart(till.store.getState()), ...selectHeldCarts(till.store.getState())];
    expect(carts.map(({ lines }) => lines[0]?.product?.priceCents).sort()).toEqual([300, 4500]);
  });

  it('blocks another payment on the order', async () => {
    const till = await startTill(['none', 'lostReply']);
    await submitCart(till, WECHAT);

    await till.store.dispatch(submitTenders(CLIENT_REF, [CASH]));

    expect(till.server.getRequests('POST /orders/:id/payments')).toHaveLength(1);
  });

  it('is not taken for refused when only reading the order fails', async () => {
    const till = await startTill();
    till.server.on('GET /orders/:id', replyWithError(429, 'rate_limited'));

    await submitCart(till, WECHAT);

    expect(getCurrentPhase(till)).toBe('unconfirmed');
  });
});

describe('scan-to-pay', () => {
  it('finds a charge whose reply was lost without sending it again', async () => {
    const till = await startTill(['none', 'lostReply']);
    await submitCart(till, WECHAT);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(getCurrentPhase(till)).toBe('paid');
    expect(till.server.getRequests('POST /orders/:id/payments')).toHaveLength(1);
  });

  it('reports a charge that never arrived, and leaves the order due', async () => {
    const till = await startTill(['none', 'lostRequest']);
    await submitCart(till, WECHAT);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(getCurrentPhase(till)).toBe('due');
    expect(getSession(till)?.refusal?.code).toBe('charge_not_sent');
  });

  it('never stores the payment code', async () => {
    const till = await startTill(['none', 'lostRequest']);

    await submitCart(till, WECHAT);

    expect([...till.services.storage.values.values()].join()).not.toContain(WECHAT.code);
  });

  it('polls every 3 s until the customer has paid', async () => {
    const till = await startWaitingCharge();

    await jest.advanceTimersByTimeAsync(7_000);
    till.backend.updateCharge({ status: 'succeeded' });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(till.server.getRequests('GET /payments/:id')).toHaveLength(3);
    expect(getCurrentPhase(till)).toBe('paid');
  });

  it('is reopened and polled after a restart', async () => {
    const till = await restart(await startWaitingCharge());

    expect(selectClientRefToReopen(till.store.getState())).toBe(CLIENT_REF);
    expect(till.server.getRequests('GET /payments/:id')).toHaveLength(1);
  });

  it('accepts another method once the cancel is stored, before the provider confirms it', async () => {
    const till = await startWaitingCharge();
    till.backend.cancelResult = { status: 'pending' };

    await till.store.dispatch(cancelCharge(CLIENT_REF));
    await till.store.dispatch(submitTenders(CLIENT_REF, [CASH]));

    expect(getCurrentPhase(till)).toBe('paid');
  });

  it('ends paid when the customer pays just before the cancel', async () => {
    const till = await startWaitingCharge();
    till.backend.updateCharge({ status: 'succeeded' });

    await till.store.dispatch(cancelCharge(CLIENT_REF));

    expect(getCurrentPhase(till)).toBe('paid');
  });

  it('keeps charging when the cancel does not arrive', async () => {
    const till = await startWaitingCharge();
    till.backend.faults = ['lostRequest'];

    await expect(till.store.dispatch(cancelCharge(CLIENT_REF))).rejects.toMatchObject({ code: 'network_error' });

    expect(getCurrentPhase(till)).toBe('charging');
  });

  it('discards a slow poll that started before the cancel', async () => {
    const till = await startWaitingCharge();
    const staleOrder = JSON.parse(JSON.stringify({ ...till.backend.orders[0], needsReview: true }));
    till.server.on('GET /orders/:id', () => new Promise((resolve) => setTimeout(resolve, 1_000, staleOrder)));
    await jest.advanceTimersByTimeAsync(3_000);
    till.server.on('GET /orders/:id', () => till.backend.orders[0]);

    await till.store.dispatch(cancelCharge(CLIENT_REF));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getCurrentPhase(till)).toBe('due');
  });
});

describe('a pending order', () => {
  async function startPendingOrder(): Promise<Till> {
    const till = await startTill();
    till.backend.chargeResult = { status: 'failed', errorCode: 'declined' };
    await submitCart(till, WECHAT);
    return till;
  }

  it('gives the cart back when it is cancelled', async () => {
    const till = await startPendingOrder();

    await till.store.dispatch(cancelOrder(CLIENT_REF));
    await till.store.dispatch(closeSession(CLIENT_REF));

    expect(getCartLines(till)).toHaveLength(1);
  });

  it('does not give the cart back when it was paid before the cancel', async () => {
    const till = await startPendingOrder();
    till.backend.updateCharge({ status: 'succeeded' });

    await till.store.dispatch(cancelOrder(CLIENT_REF));
    await till.store.dispatch(closeSession(CLIENT_REF));

    expect(getCartLines(till)).toEqual([]);
  });

  it('follows a payment that another phone takes', async () => {
    const till = await startPendingOrder();
    till.backend.updateCharge({ status: 'succeeded' });

    till.services.notifier.emitTopic('orders');
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getCurrentPhase(till)).toBe('paid');
  });

  it('is paid exactly once by a clerk who repeats each due payment, under any faults and restarts', async () => {
    const faults = fc.array(fc.constantFrom<NetworkFault>('lostRequest', 'lostReply', 'none'), { maxLength: 6 });
    const tenders = fc.constantFrom(STORED_VALUE, CASH, WECHAT);

    const property = fc.asyncProperty(
      faults,
      tenders,
      tenders,
      fc.boolean(),
      async (faultList, first, next, restarts) => {
        let till = await startTill([...faultList]);
        await submitCart(till, first);
        for (let attempt = 0; attempt < 8; attempt++) {
          till = restarts ? await restart(till) : till;
          await till.store.dispatch(submitTenders(CLIENT_REF, [next]));
          await jest.advanceTimersByTimeAsync(3_000);
        }

        expect(getCurrentPhase(till)).toBe('paid');
        expect(till.backend.payments.map((payment) => payment.amountCents)).toEqual([4500]);
      }
    );

    await fc.assert(property, { seed: 11, numRuns: 25 });
  });
});
