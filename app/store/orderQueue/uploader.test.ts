import fc from 'fast-check';

import type { OrderInput } from '@/api';

import { retryQueuedOrder, selectQueuedOrders, selectRejectedCount, selectUploadCount } from '.';
import { buildClerkSession, buildSession, replyWithError } from '../../../dev/testing';
import { listQueueKeys, restartApp, type SalesApp, sellForCash, startSalesApp } from '../../../dev/testing/sales';
import type { NetworkFault } from '../../../dev/testing/StandInOrders';
import { captureStorageWarnings } from '../../../dev/testing/storageFaults';
import { signIn, signOut } from '../auth/thunks';

async function reconnect({ services }: SalesApp): Promise<void> {
  services.network.isConnected.set(true);
  await jest.advanceTimersByTimeAsync(0);
}

const listUploadedRefs = ({ backend }: SalesApp) => backend.orders.map((order) => order.clientRef);

describe('uploading', () => {
  it('sends offline sales in order after a restart and deletes their keys', async () => {
    const offlineApp = await startSalesApp({ isConnected: false });
    await sellForCash(offlineApp, 'sale-1');
    await sellForCash(offlineApp, 'sale-2');
    const app = await restartApp(offlineApp);

    await reconnect(app);

    expect(listUploadedRefs(app)).toEqual(['sale-1', 'sale-2']);
    expect(await listQueueKeys(app)).toEqual([]);
  });

  it('makes two orders when a reply is lost and the next customer buys an identical cart', async () => {
    const app = await startSalesApp();
    app.backend.faults = ['lostReply'];

    await sellForCash(app, 'sale-1');
    await sellForCash(app, 'sale-2');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(listUploadedRefs(app)).toEqual(['sale-1', 'sale-2']);
    expect(selectUploadCount(app.store.getState())).toBe(0);
  });

  it('uploads the first and third of three orders and keeps the refused second with its error', async () => {
    const app = await startSalesApp({ isConnected: false });
    app.backend.refuseOrder = ({ clientRef }) => clientRef === 'sale-2' && replyWithError(422, 'inconsistent_amounts');
    for (const clientRef of ['sale-1', 'sale-2', 'sale-3']) {
      await sellForCash(app, clientRef);
    }

    await reconnect(app);
    const { store } = await restartApp(app);

    expect(listUploadedRefs(app)).toEqual(['sale-1', 'sale-3']);
    expect(selectQueuedOrders(store.getState())).toMatchObject([
      { clientRef: 'sale-2', error: { code: 'inconsistent_amounts' } },
    ]);
    expect(app.server.getRequests('POST /orders')).toHaveLength(3);
  });

  it('uploads a rejected order when it is retried', async () => {
    const app = await startSalesApp();
    app.backend.refuseOrder = () => replyWithError(404, 'not_found');
    await sellForCash(app, 'sale-1');
    app.backend.refuseOrder = () => undefined;

    await app.store.dispatch(retryQueuedOrder('sale-1'));
    await jest.advanceTimersByTimeAsync(0);

    expect(listUploadedRefs(app)).toEqual(['sale-1']);
  });

  it('doubles the delay between attempts up to 60 s', async () => {
    const app = await startSalesApp();
    const attemptTimesMs: number[] = [];
    app.backend.refuseOrder = () => attemptTimesMs.push(Date.now()) && replyWithError(503, 'service_unavailable');

    await sellForCash(app, 'sale-1');
    await jest.advanceTimersByTimeAsync(190_000);

    const seconds = attemptTimesMs.map((timeMs) => (timeMs - (attemptTimesMs[0] ?? 0)) / 1000);
    expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it('uploads later orders past one that the server always fails on', async () => {
    const app = await startSalesApp({ isConnected: false });
    app.backend.refuseOrder = ({ clientRef }) => clientRef === 'sale-1' && replyWithError(500, 'internal_error');
    for (const clientRef of ['sale-1', 'sale-2', 'sale-3']) {
      await sellForCash(app, clientRef);
    }

    await reconnect(app);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listUploadedRefs(app)).toEqual(['sale-2', 'sale-3']);
  });

  it.each([
    ['a captive portal’s page', '<html>Sign in to Wi-Fi</html>'],
    ['a rate limit', replyWithError(429, 'rate_limited')],
  ])('keeps the order waiting after %s', async (_name, reply) => {
    const app = await startSalesApp();
    app.backend.refuseOrder = () => reply;

    await sellForCash(app, 'sale-1');

    expect(selectUploadCount(app.store.getState())).toBe(1);
    expect(await listQueueKeys(app)).toHaveLength(1);
  });

  it('keeps an order after a 401, and uploads it for its clerk when another signs in', async () => {
    const app = await startSalesApp();
    app.backend.refuseOrder = () => replyWithError(401, 'not_signed_in');
    await sellForCash(app, 'sale-1');
    app.backend.refuseOrder = () => undefined;

    await app.store.dispatch(signIn('clerk-token', buildClerkSession()));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.server.getRequests('POST /orders')[1]).toMatchObject({
      token: 'clerk-token',
      body: { clerkId: 'staff-owner' },
    });
    expect(selectRejectedCount(app.store.getState())).toBe(0);
  });

  it('neither shows nor uploads an order while another store is signed in', async () => {
    const app = await startSalesApp({ isConnected: false });
    const otherSession = buildSession({ store: { id: 'store-2' } });
    app.server.on('GET /auth/session', otherSession);
    await sellForCash(app, 'sale-1');

    await app.store.dispatch(signOut());
    await app.store.dispatch(signIn('other-token', otherSession));
    await reconnect(app);

    expect(selectQueuedOrders(app.store.getState())).toEqual([]);
    expect(app.server.getRequests('POST /orders')).toEqual([]);
    expect(await listQueueKeys(app)).toHaveLength(1);
  });

  it('loads the other orders when one stored value is corrupt', async () => {
    const app = await startSalesApp({ isConnected: false });
    captureStorageWarnings();
    await sellForCash(app, 'sale-1');
    await app.services.storage.setItem('orderQueue/v1/store-1/corrupt', '{"storeId');

    const { store } = await restartApp(app);

    expect(selectUploadCount(store.getState())).toBe(1);
  });

  it('uploads new sales when the stored keys could not be listed at start', async () => {
    const firstRun = await startSalesApp();
    captureStorageWarnings();
    jest.spyOn(firstRun.services.storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));
    const app = await restartApp(firstRun);

    await sellForCash(app, 'sale-1');

    expect(listUploadedRefs(app)).toEqual(['sale-1']);
  });

  it('completes a new sale while 1,000 queued sales upload', async () => {
    const app = await startSalesApp({ isConnected: false });
    for (let index = 0; index < 1000; index++) {
      await sellForCash(app, `sale-${index}`);
    }
    app.server.on('POST /orders', ({ body }) => new Promise((resolve) => setTimeout(resolve, 20, body as OrderInput)));
    await reconnect(app);
    await jest.advanceTimersByTimeAsync(2_000);

    await sellForCash(app, 'new-sale');
    const countAfterSale = selectUploadCount(app.store.getState());
    await jest.advanceTimersByTimeAsync(20_000);

    expect(countAfterSale).toBe(901);
    expect(app.server.getRequests('POST /orders')).toHaveLength(1001);
    expect(await listQueueKeys(app)).toEqual([]);
  });

  it('records each sale exactly once under any sequence of faults and restarts', async () => {
    const events = fc.array(fc.constantFrom('sell', 'sell', 'restart', 'disconnect', 'reconnect', 'wait'), {
      maxLength: 15,
    });
    const faults = fc.array(fc.constantFrom<NetworkFault>('lostRequest', 'lostReply', 'none'), { maxLength: 8 });

    const property = fc.asyncProperty(events, faults, async (eventList, faultList) => {
      let app = await startSalesApp();
      app.backend.faults = [...faultList];
      const soldRefs: string[] = [];
      for (const [index, event] of eventList.entries()) {
        if (event === 'sell') {
          soldRefs.push(`sale-${index}`);
          await sellForCash(app, `sale-${index}`);
        } else if (event === 'restart') {
          app = await restartApp(app);
        } else if (event === 'wait') {
          await jest.advanceTimersByTimeAsync(2_000);
        } else {
          app.services.network.isConnected.set(event === 'reconnect');
        }
      }
      await reconnect(app);
      await jest.advanceTimersByTimeAsync(600_000);

      expect(listUploadedRefs(app).sort()).toEqual(soldRefs.sort());
      expect(await listQueueKeys(app)).toEqual([]);
    });

    await fc.assert(property, { seed: 7, numRuns: 30 });
  });
});
