import { closeSession, selectPaymentSession, submitTenders } from '.';
import { buildSession, replyWithError } from '../../../dev/testing';
import {
  CASH,
  CLIENT_REF,
  fillCart,
  getCartLines,
  getCurrentPhase,
  restartApp,
  type SalesApp,
  startMemberSale,
  STORED_VALUE,
  submitCart,
  WECHAT,
} from '../../../dev/testing/sales';
import type { NetworkFault } from '../../../dev/testing/StandInOrders';
import { failWrites } from '../../../dev/testing/storageFaults';
import { signIn } from '../auth/thunks';
import { selectCart, selectHeldCarts } from '../cart';

const getSession = ({ store }: SalesApp) => selectPaymentSession(store.getState(), CLIENT_REF);

describe('submitting an order', () => {
  it('sends one request for a double tap', async () => {
    const app = await startMemberSale();

    await Promise.all([submitCart(app, STORED_VALUE), submitCart(app, STORED_VALUE)]);

    expect(app.server.getRequests('POST /orders')).toHaveLength(1);
    expect(getCurrentPhase(app)).toBe('paid');
  });

  it('sends nothing when the request cannot be stored', async () => {
    const app = await startMemberSale();
    await jest.advanceTimersByTimeAsync(0);
    failWrites(app.services, 'paymentSession/');

    await expect(submitCart(app, STORED_VALUE)).rejects.toThrow('disk full');

    expect(app.server.getRequests('POST /orders')).toEqual([]);
    expect(getCartLines(app)).toHaveLength(1);
  });

  it('gives the cart back after a refusal', async () => {
    const app = await startMemberSale();
    app.backend.refuseOrder = () => replyWithError(409, 'insufficient_balance');
    await submitCart(app, STORED_VALUE);

    await app.store.dispatch(closeSession(CLIENT_REF));

    expect(selectCart(app.store.getState())).toMatchObject({
      lines: [{ name: 'Strawberries' }],
      member: { name: 'Wang Fang' },
    });
  });

  it('does not repeat a request that a 401 answered', async () => {
    const app = await startMemberSale();
    app.backend.refuseOrder = () => replyWithError(401, 'not_signed_in');
    await submitCart(app, STORED_VALUE);

    await app.store.dispatch(signIn('new-token', buildSession()));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.server.getRequests('POST /orders')).toHaveLength(1);
    expect(getCurrentPhase(app)).toBe('refused');
  });

  it('deletes the stored session once its paid order has been seen', async () => {
    const app = await startMemberSale();
    await submitCart(app, STORED_VALUE);

    await app.store.dispatch(closeSession(CLIENT_REF));

    expect(getSession(await restartApp(app))).toBeUndefined();
  });
});

describe('a request without an answer', () => {
  it('sets the cart aside, and cannot be closed', async () => {
    const app = await startMemberSale(['lostReply']);
    await submitCart(app, STORED_VALUE);

    await app.store.dispatch(closeSession(CLIENT_REF));

    expect(getCurrentPhase(app)).toBe('unconfirmed');
    expect(getCartLines(app)).toEqual([]);
  });

  it.each<NetworkFault>(['lostRequest', 'lostReply'])(
    'is repeated unchanged after a %s and a restart',
    async (fault) => {
      const firstRun = await startMemberSale([fault]);
      await submitCart(firstRun, STORED_VALUE);

      const app = await restartApp(firstRun);

      const [firstRequest, secondRequest] = app.server.getRequests('POST /orders');
      expect(secondRequest?.body).toEqual(firstRequest?.body);
      expect(app.backend.payments).toHaveLength(1);
      expect(getCurrentPhase(app)).toBe('paid');
    }
  );

  it('stays unconfirmed when its retry gets a 500', async () => {
    const app = await startMemberSale(['lostRequest']);
    await submitCart(app, STORED_VALUE);
    app.backend.refuseOrder = () => replyWithError(500, 'internal_error');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getCurrentPhase(app)).toBe('unconfirmed');
  });

  it('keeps both carts when it is refused during the next sale', async () => {
    const app = await startMemberSale(['lostRequest']);
    await submitCart(app, STORED_VALUE);
    fillCart(app.store, 300);
    app.backend.refuseOrder = () => replyWithError(409, 'price_changed');
    await jest.advanceTimersByTimeAsync(3_000);

    await app.store.dispatch(closeSession(CLIENT_REF));

    const carts = [selectCart(app.store.getState()), ...selectHeldCarts(app.store.getState())];
    expect(carts.map(({ lines }) => lines[0]?.product?.priceCents).sort()).toEqual([300, 4500]);
  });

  it('blocks another payment on the order', async () => {
    const app = await startMemberSale(['none', 'lostReply']);
    await submitCart(app, WECHAT);

    await app.store.dispatch(submitTenders(CLIENT_REF, [CASH]));

    expect(app.server.getRequests('POST /orders/:id/payments')).toHaveLength(1);
  });

  it('is not taken for refused when only reading the order fails', async () => {
    const app = await startMemberSale();
    app.server.on('GET /orders/:id', replyWithError(429, 'rate_limited'));

    await submitCart(app, WECHAT);

    expect(getCurrentPhase(app)).toBe('unconfirmed');
  });
});
