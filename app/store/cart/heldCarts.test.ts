import { cartCleared, cartHeld, cartResumed, cartReturned, heldCartDeleted, selectCart, selectHeldCarts } from '.';
import { buildSession, startAppStore } from '../../../dev/testing';
import { addProductLine, grapes, listLines } from '../../../dev/testing/cart';
import { captureStorageWarnings, failWrites } from '../../../dev/testing/storageFaults';
import { sessionEnded, sessionStarted } from '../auth/slice';

describe('held and stored carts', () => {
  it('holds the open cart in exchange for a resumed one', async () => {
    const { store } = await startAppStore();
    addProductLine(store);
    store.dispatch(cartHeld(100));
    addProductLine(store, grapes, 500);

    store.dispatch(cartResumed({ cartId: 1, now: 200 }));

    expect(listLines(store)).toEqual(['Juice × 1']);
    expect(selectHeldCarts(store.getState())).toMatchObject([{ heldAt: 200, lines: [{ name: 'Grapes' }] }]);
  });

  it('keeps the next customer’s cart when a refused sale returns', async () => {
    const { store } = await startAppStore();
    addProductLine(store);
    const cart = selectCart(store.getState());
    store.dispatch(cartCleared());
    addProductLine(store, grapes, 500);

    store.dispatch(cartReturned({ cart, now: 200 }));

    expect(listLines(store)).toEqual(['Juice × 1']);
    expect(selectHeldCarts(store.getState())).toMatchObject([{ lines: [{ name: 'Grapes' }] }]);
  });

  it('restores the open cart and the held carts after a restart', async () => {
    const { store, services } = await startAppStore();
    addProductLine(store);
    store.dispatch(cartHeld(100));
    addProductLine(store, grapes, 500);

    const restarted = await startAppStore({ services });

    expect(listLines(restarted.store)).toEqual(['Grapes × 0.5']);
    expect(selectHeldCarts(restarted.store.getState())).toMatchObject([{ heldAt: 100, lines: [{ name: 'Juice' }] }]);
  });

  it('does not restore a cart that was sold', async () => {
    const { store, services } = await startAppStore();
    addProductLine(store);
    await jest.advanceTimersByTimeAsync(0);
    store.dispatch(cartCleared());

    const restarted = await startAppStore({ services });

    expect(listLines(restarted.store)).toEqual([]);
  });

  it.each([
    ['store-1', ['Juice × 1']],
    ['store-2', []],
  ])('after a sign-out from store-1, gives %s the lines %j', async (storeId, expected) => {
    const { store, server } = await startAppStore();
    const session = buildSession({ store: { id: storeId } });
    addProductLine(store);
    await jest.advanceTimersByTimeAsync(0);
    store.dispatch(sessionEnded(null));
    await jest.advanceTimersByTimeAsync(0);

    server.on('GET /auth/session', session);
    store.dispatch(sessionStarted(session));
    await jest.advanceTimersByTimeAsync(0);

    expect(listLines(store)).toEqual(expected);
  });

  it('stores the cart with the next change after a failed write', async () => {
    const { store, services } = await startAppStore();
    captureStorageWarnings();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    addProductLine(store);
    await jest.advanceTimersByTimeAsync(0);
    addProductLine(store);

    const restarted = await startAppStore({ services });

    expect(listLines(restarted.store)).toEqual(['Juice × 2']);
  });

  it('restores the other carts when one stored cart is corrupt', async () => {
    const { store, services } = await startAppStore();
    captureStorageWarnings();
    addProductLine(store);
    await services.storage.setItem('cart/v1/store-1/9', '{"id":');

    const restarted = await startAppStore({ services });

    expect(listLines(restarted.store)).toEqual(['Juice × 1']);
  });

  it('deletes a cart that a partly failed write had stored', async () => {
    const { store, services } = await startAppStore();
    captureStorageWarnings();
    const restoreWrites = failWrites(services, 'cart/v1/store-1/2');
    addProductLine(store);
    store.dispatch(cartHeld(100));
    await jest.advanceTimersByTimeAsync(0);
    restoreWrites();
    store.dispatch(heldCartDeleted(1));

    const restarted = await startAppStore({ services });

    expect(selectHeldCarts(restarted.store.getState())).toEqual([]);
  });
});
