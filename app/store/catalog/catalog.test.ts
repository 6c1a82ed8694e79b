import { topicsChanged } from '@/api';

import {
  refreshCatalog,
  searchProducts,
  selectCatalogStatus,
  selectProductByBarcode,
  selectProducts,
  selectSellableProducts,
} from '.';
import { buildSession, NO_REPLY, StandInServer, startAppStore } from '../../../dev/testing';
import { buildProduct, serveCatalog } from '../../../dev/testing/catalog';
import { captureStorageWarnings, failWrites } from '../../../dev/testing/storageFaults';
import type { AppStore } from '../createAppStore';

const apple = buildProduct({ id: '1', name: '红富士苹果', pinyinInitials: 'hfspg', plu: 123 });
const cola = buildProduct({ id: '2', name: 'Coca Cola', barcode: '6901234567892' });

const listNames = (store: AppStore) => selectProducts(store.getState()).map(({ name }) => name);

async function announceChange(store: AppStore) {
  store.dispatch(topicsChanged(['catalog']));
  await jest.advanceTimersByTimeAsync(0);
}

function createOfflineServer() {
  return Object.assign(new StandInServer(), { isAnswering: false });
}

describe('catalog updates', () => {
  it('follows the cursor with a fixed sinceVersion', async () => {
    const server = new StandInServer().on('GET /catalog', ({ query }) =>
      query.cursor
        ? { version: 7, categories: [], items: [cola], nextCursor: null }
        : { version: 7, categories: [], items: [apple], nextCursor: 'page-2' }
    );

    const { store } = await startAppStore({ server });

    expect(listNames(store)).toEqual(['红富士苹果', 'Coca Cola']);
    expect(server.getRequests('GET /catalog')[1]?.query).toEqual({ sinceVersion: 0, cursor: 'page-2' });
  });

  it('merges the changes since the cached version', async () => {
    const { store, server } = await startAppStore({ server: serveCatalog({ version: 7, products: [apple, cola] }) });
    serveCatalog({ version: 8, products: [{ ...apple, name: 'Apple' }] }, server);

    await announceChange(store);

    expect(server.getRequests('GET /catalog').pop()?.query).toEqual({ sinceVersion: 7 });
    expect(listNames(store)).toEqual(['Apple', 'Coca Cola']);
  });

  it('replaces the cache when the server was restored to a lower version', async () => {
    const { store, server, services } = await startAppStore({
      server: serveCatalog({ version: 7, products: [apple, cola] }),
    });
    serveCatalog({ version: 3, products: [cola] }, server);
    await announceChange(store);

    const restarted = await startAppStore({ services, server: createOfflineServer() });

    expect(listNames(restarted.store)).toEqual(['Coca Cola']);
  });

  it('discards a late reply that is older than the cache', async () => {
    const { store, server } = await startAppStore({ server: serveCatalog({ version: 7, products: [apple] }) });
    const olderChanges = { version: 8, categories: [], items: [{ ...apple, name: 'Older' }], nextCursor: null };
    server.on('GET /catalog', () => new Promise((resolve) => setTimeout(resolve, 100, olderChanges)));
    void store.dispatch(refreshCatalog());
    await jest.advanceTimersByTimeAsync(0);
    serveCatalog({ version: 9, products: [{ ...apple, name: 'Newer' }] }, server);

    await announceChange(store);
    await jest.advanceTimersByTimeAsync(100);

    expect(listNames(store)).toEqual(['Newer']);
  });

  it('downloads a change again when its request was lost and the server stayed reachable', async () => {
    const { store, server } = await startAppStore({ server: serveCatalog({ version: 7, products: [apple] }) });
    server.on('GET /catalog', NO_REPLY);
    await announceChange(store);
    serveCatalog({ version: 8, products: [{ ...apple, name: 'Apple' }] }, server);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(listNames(store)).toEqual(['Apple']);
  });

  it('does not start a full download for an event that arrives before the cache is read', async () => {
    const { services } = await startAppStore({ server: serveCatalog({ version: 7, products: [apple] }) });
    const getItem = services.storage.getItem.bind(services.storage);
    services.storage.getItem = (key) =>
      key.endsWith('/manifest') ? new Promise((resolve) => setTimeout(resolve, 100, getItem(key))) : getItem(key);
    const { server } = await startAppStore({ services, server: serveCatalog({ version: 7 }) });

    services.notifier.emitTopic('ready');
    await jest.advanceTimersByTimeAsync(100);

    expect(server.getRequests('GET /catalog').map(({ query }) => query)).toEqual([{ sinceVersion: 7 }]);
  });

  it('reports a failed first download', async () => {
    const { store } = await startAppStore({ server: new StandInServer().on('GET /catalog', NO_REPLY) });

    expect(selectCatalogStatus(store.getState())).toBe('failed');
  });
});

describe('catalog storage', () => {
  const largestProducts = Array.from({ length: 1200 }, (_, index) =>
    buildProduct({
      id: String(index).padStart(36, '0'),
      categoryId: '0'.repeat(36),
      name: '𠮷'.repeat(100),
      pinyinInitials: 'j'.repeat(100),
      barcode: '9'.repeat(200),
      photoUrl: `/uploads/${'0'.repeat(70)}`,
    })
  );

  it('is usable after a restart without a network', async () => {
    const { services } = await startAppStore({ server: serveCatalog({ products: [apple, cola] }) });

    const { store } = await startAppStore({ services, server: createOfflineServer() });

    expect(selectCatalogStatus(store.getState())).toBe('ready');
    expect(listNames(store)).toEqual(['红富士苹果', 'Coca Cola']);
  });

  it('does not show the products of another store', async () => {
    const { services } = await startAppStore({ server: serveCatalog({ products: [apple] }) });
    const session = buildSession({ store: { id: 'store-2' } });

    const { store } = await startAppStore({ services, session, server: createOfflineServer() });

    expect(listNames(store)).toEqual([]);
  });

  it('never stores a cost', async () => {
    const { services } = await startAppStore({ server: serveCatalog({ products: [{ ...apple, costCents: 777 }] }) });

    expect([...services.storage.values.values()].join()).not.toContain('costCents');
  });

  it('stores no value over 1 MB', async () => {
    const { services } = await startAppStore({ server: serveCatalog({ products: largestProducts }) });

    const byteCounts = [...services.storage.values.values()].map((value) => Buffer.byteLength(value));

    expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeGreaterThan(1_000_000);
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  it('rewrites only the chunk of a changed product', async () => {
    const { store, server, services } = await startAppStore({ server: serveCatalog({ products: largestProducts }) });
    const setItem = jest.spyOn(services.storage, 'setItem');
    serveCatalog({ version: 2, products: largestProducts.slice(700, 701) }, server);

    await announceChange(store);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['catalog/v1/store-1/1', 'catalog/v1/store-1/manifest']);
  });

  it('does not mix old and new chunks when the rewrite of an unreadable cache is interrupted', async () => {
    const { services } = await startAppStore({ server: serveCatalog({ products: largestProducts }) });
    await services.storage.setItem('catalog/v1/store-1/0', '[{"id":');
    captureStorageWarnings();
    failWrites(services, 'catalog/v1/store-1/1');
    await startAppStore({ services, server: serveCatalog({ products: [...largestProducts].reverse() }) });

    const { store } = await startAppStore({ services, server: createOfflineServer() });

    expect(listNames(store)).toHaveLength(0);
  });

  it('downloads everything again when a chunk is unreadable', async () => {
    const { services } = await startAppStore({ server: serveCatalog({ version: 7, products: [apple] }) });
    await services.storage.setItem('catalog/v1/store-1/0', '[{"id":');

    const { server } = await startAppStore({ services, server: serveCatalog({ version: 7, products: [apple] }) });

    expect(server.getRequests('GET /catalog')[0]?.query).toEqual({ sinceVersion: 0 });
  });
});

describe('catalog lookups', () => {
  it.each([
    ['苹果', [apple]],
    ['HFS', [apple]],
    ['ｃｏｃａ　cola', [cola]],
    ['690123', [cola]],
    ['123', [apple, cola]],
    ['null', []],
    [' ', [apple, cola]],
  ])('searches for "%s"', (text, expected) => {
    expect(searchProducts([apple, cola], text)).toEqual(expected);
  });

  it.each(['012345678905', '0012345678905'])('finds a product saved with UPC-A 012345678905 by %s', async (code) => {
    const products = [{ ...cola, barcode: '0012345678905' }];
    const { store } = await startAppStore({ server: serveCatalog({ products }) });

    expect(selectProductByBarcode(store.getState(), code)?.name).toBe('Coca Cola');
  });

  it('lists the products on sale in category order, with uncategorized ones last', async () => {
    const categories = [
      { id: 'drinks', name: 'Drinks', sort: 0 },
      { id: 'fruit', name: 'Fruit', sort: 1 },
    ];
    const products = [
      buildProduct({ name: 'Bag' }),
      buildProduct({ name: 'Pear', categoryId: 'fruit' }),
      buildProduct({ name: 'Plum', categoryId: 'fruit', archived: true }),
      buildProduct({ name: 'Tea', categoryId: 'drinks' }),
    ];
    const { store } = await startAppStore({ server: serveCatalog({ products, categories }) });

    expect(selectSellableProducts(store.getState()).map(({ name }) => name)).toEqual(['Tea', 'Pear', 'Bag']);
  });
});
