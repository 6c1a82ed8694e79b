import { cartHeld, cartResumed, selectHeldCarts } from './cart';
import { queueCashSale } from './orderQueue';
import {
  fillCart,
  getCartLines,
  restartApp,
  type SalesApp,
  sellForCash,
  startMemberSale,
  startSalesApp,
  STORED_VALUE,
  submitCart,
} from '../../dev/testing/sales';
import { captureStorageWarnings, failWrites } from '../../dev/testing/storageFaults';

/** Stores the carts as they are now and no later change, as when the app is killed before the next write. */
async function stopCartWrites({ services }: SalesApp): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
  captureStorageWarnings();
  failWrites(services, 'cart/');
}

async function payInCash({ store }: SalesApp, amountCents: number): Promise<void> {
  await store.dispatch(queueCashSale({ clientRef: 'sale-1', payments: [{ method: 'cash', amountCents }] }));
}

describe('after a restart', () => {
  it('clears a cart that was sold just before the app stopped', async () => {
    const app = await startSalesApp({ isConnected: false });
    fillCart(app.store, 1250);
    await stopCartWrites(app);
    await payInCash(app, 1250);

    expect(getCartLines(await restartApp(app))).toEqual([]);
  });

  it('clears a sold cart whose stored version lacks its last item', async () => {
    const app = await startSalesApp({ isConnected: false });
    fillCart(app.store, 1250);
    await stopCartWrites(app);
    fillCart(app.store, 1250);
    await payInCash(app, 2500);

    expect(getCartLines(await restartApp(app))).toEqual([]);
  });

  it('deletes a sold cart that is still stored as held', async () => {
    const app = await startSalesApp({ isConnected: false });
    fillCart(app.store, 1250);
    app.store.dispatch(cartHeld(100));
    await stopCartWrites(app);
    app.store.dispatch(cartResumed({ cartId: 1, now: 200 }));
    await payInCash(app, 1250);

    const { store } = await restartApp(app);

    expect(selectHeldCarts(store.getState())).toEqual([]);
  });

  it('clears a cart whose order was submitted', async () => {
    const app = await startMemberSale(['lostReply']);
    await stopCartWrites(app);
    await submitCart(app, STORED_VALUE);

    expect(getCartLines(await restartApp(app))).toEqual([]);
  });

  it('keeps the next customer’s identical cart', async () => {
    const app = await startSalesApp({ isConnected: false });
    await sellForCash(app, 'sale-1');
    fillCart(app.store, 1250);

    expect(getCartLines(await restartApp(app))).toHaveLength(1);
  });

  it('keeps an identical cart that has the id of a sold one', async () => {
    const app = await startSalesApp({ isConnected: false });
    fillCart(app.store, 1250);
    app.store.dispatch(cartHeld(100));
    await sellForCash(app, 'sale-of-cart-2');
    app.store.dispatch(cartResumed({ cartId: 1, now: 200 }));
    await payInCash(app, 1250);
    fillCart(app.store, 1250);

    expect(getCartLines(await restartApp(app))).toHaveLength(1);
  });
});
