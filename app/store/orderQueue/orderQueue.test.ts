import fc from 'fast-check';

import type { OrderInput } from '@/api';

import { queueCashSale, retryQueuedOrder, selectQueuedOrders, selectRejectedCount, selectUploadCount } from '.';
import { buildClerkSession, buildSession, replyWithError, StandInServer, startAppStore } from '../../../dev/testing';
import { buildDiscountCampaign, serveCatalog } from '../../../dev/testing/catalog';
import { fillCart } from '../../../dev/testing/sales';
import { type NetworkFault, StandInOrders } from '../../../dev/testing/StandInOrders';
import { signIn, signOut } from '../auth/thunks';
import { selectCart } from '../cart';

type Till = Awaited<ReturnType<typeof startTill>>;

async function startTill({ isConnected = true, server = new StandInServer() } = {}) {
  const backend = new StandInOrders(server);
  const app = await startAppStore({ server });
  app.services.network.isConnected.set(isConnected);
  return { ...app, backend };
}

async function restart(till: Till, session = buildSession()): Promise<Till> {
  return { ...till, ...(await startAppStore({ server: till.server, services: till.services, session })) };
}

async function sellForCash({ store }: Till, clientRef: string, amountCents = 1250): Promise<void> {
  fillCart(store, amountCents);
  await store.dispatch(queueCashSale({ clientRef, payments: [{ method: 'cash', amountCents, receivedCents: 2000 }] }));
  await jest.advanceTimersByTimeAsync(0);
}

async function reconnect({ services }: Till): Promise<void> {
  services.network.isConnected.set(true);
  await jest.advanceTimersByTimeAsync(0);
}

const listUploadedRefs = ({ backend }: Till) => backend.orders.map((order) => order.clientRef);
const listQueueKeys = async ({ services }: Till) =>
  (await services.storage.getAllKeys()).filter((key) => key.startsWith('orderQueue/'));

describe('queueing a cash sale', () => {
  it('stores one key for the store and the order, and empties the cart', async () => {
    const till = await startTill({ isConnected: false });

    await sellForCash(till, 'sale-1');

    expect(await listQueueKeys(till)).toEqual(['orderQueue/v1/store-1/sale-1']);
    expect(selectCart(till.store.getState()).lines).toEqual([]);
  });

  it('keeps the cart and queues nothing when the storage write fails', async () => {
    const till = await startTill();
    const { storage } = till.services;
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) =>
      key.startsWith('orderQueue/') ? Promise.reject(new Error('disk full')) : setItem(key, value);

    await expect(sellForCash(till, 'sale-1')).rejects.toThrow('disk full');

    expect(selectCart(till.store.getState()).lines).toHaveLength(1);
    expect(selectQueuedOrders(till.store.getState())).toEqual([]);
  });

  it('refuses payments that differ from the total', async () => {
    const { store } = await startTill();
    fillCart(store, 1250);

    const sale = store.dispatch(
      queueCashSale({ clientRef: 'sale-1', payments: [{ method: 'cash', amountCents: 1200 }] })
    );

    await expect(sale).rejects.toThrow("payments sum to 1200, but the cart's totalCents is 1250");
  });

  it('uploads the amounts as charged, with the time and the clerk', async () => {
    const till = await startTill({ server: serveCatalog({ campaigns: [buildDiscountCampaign()] }) });
    fillCart(till.store, 1250);

    await till.store.dispatch(
      queueCashSale({ clientRef: 'sale-1', payments: [{ method: 'cash', amountCents: 1125 }] })
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(till.server.getRequests('POST /orders')[0]?.body).toMatchObject({
      lines: [{ productId: 'strawberries', qty: '1', unitPriceCents: 1250, netCents: 1125 }],
      totalCents: 1125,
      soldAt: expect.stringMatching(/^2026-03-10T04:00:00/),
      clerkId: 'staff-owner',
    });
  });

  it('clears a cart that was sold just before the app stopped', async () => {
    const till = await startTill({ isConnected: false });
    fillCart(till.store, 1250);
    await jest.advanceTimersByTimeAsync(0);
    const unsoldEntries = [...till.services.storage.values].filter(([key]) => key.startsWith('cart/'));
    await till.store.dispatch(
      queueCashSale({ clientRef: 'sale-1', payments: [{ method: 'cash', amountCents: 1250 }] })
    );
    await jest.advanceTimersByTimeAsync(0);
    const { values } = till.services.storage;
    [...values.keys()].filter((key) => key.startsWith('cart/')).forEach((key) => values.delete(key));
    unsoldEntries.forEach(([key, value]) => values.set(key, value));

    const { store } = await restart(till);

    expect(selectCart(store.getState()).lines).toEqual([]);
  });

  it('keeps the next customer’s identical cart across a restart', async () => {
    const till = await startTill({ isConnected: false });
    await sellForCash(till, 'sale-1');
    fillCart(till.store, 1250);

    const { store } = await restart(till);

    expect(selectCart(store.getState()).lines).toHaveLength(1);
  });
});

describe('uploading', () => {
  it('sends offline sales in order after a restart and deletes their keys', async () => {
    const offlineTill = await startTill({ isConnected: false });
    await sellForCash(offlineTill, 'sale-1');
    await sellForCash(offlineTill, 'sale-2');
    const till = await restart(offlineTill);

    await reconnect(till);

    expect(listUploadedRefs(till)).toEqual(['sale-1', 'sale-2']);
    expect(await listQueueKeys(till)).toEqual([]);
  });

  it('makes two orders when a reply is lost and the next customer buys an identical cart', async () => {
    const till = await startTill();
    till.backend.faults = ['lostReply'];

    await sellForCash(till, 'sale-1');
    await sellForCash(till, 'sale-2');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(listUploadedRefs(till)).toEqual(['sale-1', 'sale-2']);
    expect(selectUploadCount(till.store.getState())).toBe(0);
  });

  it('uploads the first and third of three orders and keeps the refused second with its error', async () => {
    const till = await startTill({ isConnected: false });
    till.backend.refuseOrder = ({ clientRef }) => clientRef === 'sale-2' && replyWithError(422, 'inconsistent_amounts');
    for (const clientRef of ['sale-1', 'sale-2', 'sale-3']) {
      await sellForCash(till, clientRef);
    }

    await reconnect(till);
    const { store } = await restart(till);

    expect(listUploadedRefs(till)).toEqual(['sale-1', 'sale-3']);
    expect(selectQueuedOrders(store.getState())).toMatchObject([
      { clientRef: 'sale-2', error: { code: 'inconsistent_amounts' } },
    ]);
    expect(till.server.getRequests('POST /orders')).toHaveLength(3);
  });

  it('uploads a rejected order when it is retried', async () => {
    const till = await startTill();
    till.backend.refuseOrder = () => replyWithError(404, 'not_found');
    await sellForCash(till, 'sale-1');
    till.backend.refuseOrder = () => undefined;

    await till.store.dispatch(retryQueuedOrder('sale-1'));
    await jest.advanceTimersByTimeAsync(0);

    expect(listUploadedRefs(till)).toEqual(['sale-1']);
  });

  it('doubles the delay between attempts up to 60 s', async () => {
    const till = await startTill();
    const attemptTimesMs: number[] = [];
    till.backend.refuseOrder = () => attemptTimesMs.push(Date.now()) && replyWithError(503, 'service_unavailable');

    await sellForCash(till, 'sale-1');
    await jest.advanceTimersByTimeAsync(190_000);

    const seconds = attemptTimesMs.map((timeMs) => (timeMs - (attemptTimesMs[0] ?? 0)) / 1000);
    expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it('uploads later orders past one that the server always fails on', async () => {
    const till = await startTill({ isConnected: false });
    till.backend.refuseOrder = ({ clientRef }) => clientRef === 'sale-1' && replyWithError(500, 'internal_error');
    for (const clientRef of ['sale-1', 'sale-2', 'sale-3']) {
      await sellForCash(till, clientRef);
    }

    await reconnect(till);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listUploadedRefs(till)).toEqual(['sale-2', 'sale-3']);
  });

  it.each([
    ['a captive portal’s page', '<html>Sign in to Wi-Fi</html>'],
    ['a rate limit', replyWithError(429, 'rate_limited')],
  ])('keeps the order waiting after %s', async (_name, reply) => {
    const till = await startTill();
    till.backend.refuseOrder = () => reply;

    await sellForCash(till, 'sale-1');

    expect(selectUploadCount(till.store.getState())).toBe(1);
    expect(await listQueueKeys(till)).toHaveLength(1);
  });

  it('keeps an order after a 401, and uploads it for its clerk when another signs in', async () => {
    const till = await startTill();
    till.backend.refuseOrder = () => replyWithError(401, 'not_signed_in');
    await sellForCash(till, 'sale-1');
    till.backend.refuseOrder = () => undefined;

    await till.store.dispatch(signIn('clerk-token', buildClerkSession()));
    await jest.advanceTimersByTimeAsync(0);

    expect(till.server.getRequests('POST /orders')[1]).toMatchObject({
      token: 'clerk-token',
      body: { clerkId: 'staff-owner' },
    });
    expect(selectRejectedCount(till.store.getState())).toBe(0);
  });

  it('neither shows nor uploads an order while another store is signed in', async () => {
    const till = await startTill({ isConnected: false });
    const otherSession = buildSession({ store: { id: 'store-2' } });
    till.server.on('GET /auth/session', otherSession);
    await sellForCash(till, 'sale-1');

    await till.store.dispatch(signOut());
    await till.store.dispatch(signIn('other-token', otherSession));
    await reconnect(till);

    expect(selectQueuedOrders(till.store.getState())).toEqual([]);
    expect(till.server.getRequests('POST /orders')).toEqual([]);
    expect(await listQueueKeys(till)).toHaveLength(1);
  });

  it('loads the other orders when one stored value is corrupt', async () => {
    const till = await startTill({ isConnected: false });
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await sellForCash(till, 'sale-1');
    await till.services.storage.setItem('orderQueue/v1/store-1/corrupt', '{"storeId');

    const { store } = await restart(till);

    expect(selectUploadCount(store.getState())).toBe(1);
    warn.mockRestore();
  });

  it('completes a new sale while 1,000 queued sales upload', async () => {
    const till = await startTill({ isConnected: false });
    for (let index = 0; index < 1000; index++) {
      await sellForCash(till, `sale-${index}`);
    }
    till.server.on('POST /orders', ({ body }) => new Promise((resolve) => setTimeout(resolve, 20, body as OrderInput)));
    await reconnect(till);
    await jest.advanceTimersByTimeAsync(2_000);

    await sellForCash(till, 'new-sale');
    const countAfterSale = selectUploadCount(till.store.getState());
    await jest.advanceTimersByTimeAsync(20_000);

    expect(countAfterSale).toBe(901);
    expect(till.server.getRequests('POST /orders')).toHaveLength(1001);
    expect(await listQueueKeys(till)).toEqual([]);
  });

  it('records each sale exactly once under any sequence of faults and restarts', async () => {
    const events = fc.array(fc.constantFrom('sell', 'sell', 'restart', 'disconnect', 'reconnect', 'wait'), {
      maxLength: 15,
    });
    const faults = fc.array(fc.constantFrom<NetworkFault>('lostRequest', 'lostReply', 'none'), { maxLength: 8 });

    const property = fc.asyncProperty(events, faults, async (eventList, faultList) => {
      let till = await startTill();
      till.backend.faults = [...faultList];
      const soldRefs: string[] = [];
      for (const [index, event] of eventList.entries()) {
        if (event === 'sell') {
          soldRefs.push(`sale-${index}`);
          await sellForCash(till, `sale-${index}`);
        } else if (event === 'restart') {
          till = await restart(till);
        } else if (event === 'wait') {
          await jest.advanceTimersByTimeAsync(2_000);
        } else {
          till.services.network.isConnected.set(event === 'reconnect');
        }
      }
      await reconnect(till);
      await jest.advanceTimersByTimeAsync(600_000);

      expect(listUploadedRefs(till).sort()).toEqual(soldRefs.sort());
      expect(await listQueueKeys(till)).toEqual([]);
    });

    await fc.assert(property, { seed: 7, numRuns: 30 });
  });
});
