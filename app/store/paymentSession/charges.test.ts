import { cancelCharge, selectClientRefToReopen, selectPaymentSession, submitTenders } from '.';
import {
  CASH,
  CLIENT_REF,
  getCurrentPhase,
  restartApp,
  type SalesApp,
  startMemberSale,
  submitCart,
  WECHAT,
} from '../../../dev/testing/sales';

async function startWaitingCharge(): Promise<SalesApp> {
  const app = await startMemberSale();
  app.backend.chargeResult = { status: 'user_paying' };
  await submitCart(app, WECHAT);
  return app;
}

const getSession = ({ store }: SalesApp) => selectPaymentSession(store.getState(), CLIENT_REF);

describe('scan-to-pay', () => {
  it('finds a charge whose reply was lost without sending it again', async () => {
    const app = await startMemberSale(['none', 'lostReply']);
    await submitCart(app, WECHAT);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(getCurrentPhase(app)).toBe('paid');
    expect(app.server.getRequests('POST /orders/:id/payments')).toHaveLength(1);
  });

  it('reports a charge that never arrived, and leaves the order due', async () => {
    const app = await startMemberSale(['none', 'lostRequest']);
    await submitCart(app, WECHAT);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(getCurrentPhase(app)).toBe('due');
    expect(getSession(app)?.refusal?.code).toBe('charge_not_sent');
  });

  it('never stores the payment code', async () => {
    const app = await startMemberSale(['none', 'lostRequest']);

    await submitCart(app, WECHAT);

    expect([...app.services.storage.values.values()].join()).not.toContain(WECHAT.code);
  });

  it('polls every 3 s until the customer has paid', async () => {
    const app = await startWaitingCharge();

    await jest.advanceTimersByTimeAsync(7_000);
    app.backend.updateCharge({ status: 'succeeded' });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(app.server.getRequests('GET /payments/:id')).toHaveLength(3);
    expect(getCurrentPhase(app)).toBe('paid');
  });

  it('is reopened and polled after a restart', async () => {
    const app = await restartApp(await startWaitingCharge());

    expect(selectClientRefToReopen(app.store.getState())).toBe(CLIENT_REF);
    expect(app.server.getRequests('GET /payments/:id')).toHaveLength(1);
  });

  it('accepts another method once the cancel is stored, before the provider confirms it', async () => {
    const app = await startWaitingCharge();
    app.backend.cancelResult = { status: 'pending' };

    await app.store.dispatch(cancelCharge(CLIENT_REF));
    await app.store.dispatch(submitTenders(CLIENT_REF, [CASH]));

    expect(getCurrentPhase(app)).toBe('paid');
  });

  it('ends paid when the customer pays just before the cancel', async () => {
    const app = await startWaitingCharge();
    app.backend.updateCharge({ status: 'succeeded' });

    await app.store.dispatch(cancelCharge(CLIENT_REF));

    expect(getCurrentPhase(app)).toBe('paid');
  });

  it('keeps charging when the cancel does not arrive', async () => {
    const app = await startWaitingCharge();
    app.backend.faults = ['lostRequest'];

    await expect(app.store.dispatch(cancelCharge(CLIENT_REF))).rejects.toMatchObject({ code: 'network_error' });

    expect(getCurrentPhase(app)).toBe('charging');
  });

  it('discards a slow poll that started before the cancel', async () => {
    const app = await startWaitingCharge();
    const staleOrder = JSON.parse(JSON.stringify({ ...app.backend.orders[0], needsReview: true }));
    app.server.on('GET /orders/:id', () => new Promise((resolve) => setTimeout(resolve, 1_000, staleOrder)));
    await jest.advanceTimersByTimeAsync(3_000);
    app.server.on('GET /orders/:id', () => app.backend.orders[0]);

    await app.store.dispatch(cancelCharge(CLIENT_REF));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getCurrentPhase(app)).toBe('due');
  });
});
