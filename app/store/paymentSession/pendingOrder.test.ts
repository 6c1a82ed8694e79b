import fc from 'fast-check';

import { cancelOrder, closeSession, submitTenders } from '.';
import {
  CASH,
  CLIENT_REF,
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

describe('a pending order', () => {
  async function startPendingOrder(): Promise<SalesApp> {
    const app = await startMemberSale();
    app.backend.chargeResult = { status: 'failed', errorCode: 'declined' };
    await submitCart(app, WECHAT);
    return app;
  }

  it('gives the cart back when it is cancelled', async () => {
    const app = await startPendingOrder();

    await app.store.dispatch(cancelOrder(CLIENT_REF));
    await app.store.dispatch(closeSession(CLIENT_REF));

    expect(getCartLines(app)).toHaveLength(1);
  });

  it('does not give the cart back when it was paid before the cancel', async () => {
    const app = await startPendingOrder();
    app.backend.updateCharge({ status: 'succeeded' });

    await app.store.dispatch(cancelOrder(CLIENT_REF));
    await app.store.dispatch(closeSession(CLIENT_REF));

    expect(getCartLines(app)).toEqual([]);
  });

  it('follows a payment that another phone takes', async () => {
    const app = await startPendingOrder();
    app.backend.updateCharge({ status: 'succeeded' });

    app.services.notifier.emitTopic('orders');
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getCurrentPhase(app)).toBe('paid');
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
        let app = await startMemberSale([...faultList]);
        await submitCart(app, first);
        for (let attempt = 0; attempt < 8; attempt++) {
          app = restarts ? await restartApp(app) : app;
          await app.store.dispatch(submitTenders(CLIENT_REF, [next]));
          await jest.advanceTimersByTimeAsync(3_000);
        }

        expect(getCurrentPhase(app)).toBe('paid');
        expect(app.backend.payments.map((payment) => payment.amountCents)).toEqual([4500]);
      }
    );

    await fc.assert(property, { seed: 11, numRuns: 25 });
  });
});
