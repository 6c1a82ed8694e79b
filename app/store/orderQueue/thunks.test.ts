import { queueCashSale, selectQueuedOrders } from '.';
import { buildDiscountCampaign, serveCatalog } from '../../../dev/testing/catalog';
import { fillCart, listQueueKeys, sellForCash, startSalesApp } from '../../../dev/testing/sales';
import { failWrites } from '../../../dev/testing/storageFaults';
import { selectCart } from '../cart';

describe('queueing a cash sale', () => {
  it('stores one key for the store and the order, and empties the cart', async () => {
    const app = await startSalesApp({ isConnected: false });

    await sellForCash(app, 'sale-1');

    expect(await listQueueKeys(app)).toEqual(['orderQueue/v1/store-1/sale-1']);
    expect(selectCart(app.store.getState()).lines).toEqual([]);
  });

  it('keeps the cart and queues nothing when the storage write fails', async () => {
    const app = await startSalesApp();
    failWrites(app.services, 'orderQueue/');

    await expect(sellForCash(app, 'sale-1')).rejects.toThrow('disk full');

    expect(selectCart(app.store.getState()).lines).toHaveLength(1);
    expect(selectQueuedOrders(app.store.getState())).toEqual([]);
  });

  it('refuses payments that differ from the total', async () => {
    const { store } = await startSalesApp();
    fillCart(store, 1250);

    const sale = store.dispatch(
      queueCashSale({ clientRef: 'sale-1', payments: [{ method: 'cash', amountCents: 1200 }] })
    );

    await expect(sale).rejects.toThrow("payments sum to 1200, but the cart's totalCents is 1250");
  });

  it('uploads the amounts as charged, with the time and the clerk', async () => {
    const app = await startSalesApp({ server: serveCatalog({ campaigns: [buildDiscountCampaign()] }) });
    fillCart(app.store, 1250);

    await app.store.dispatch(queueCashSale({ clientRef: 'sale-1', payments: [{ method: 'cash', amountCents: 1125 }] }));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.server.getRequests('POST /orders')[0]?.body).toMatchObject({
      lines: [{ productId: 'strawberries', qty: '1', unitPriceCents: 1250, netCents: 1125 }],
      totalCents: 1125,
      soldAt: expect.stringMatching(/^2026-03-10T04:00:00/),
      clerkId: 'staff-owner',
    });
  });
});
