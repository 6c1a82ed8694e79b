import type { KeyValueStorage } from '@/context';

import type { Cart } from './types';

const FORMAT_VERSION = 1;

function getKeyPrefix(storeId: string): string {
  return `cart/v${FORMAT_VERSION}/${storeId}/`;
}

/** Reads the store's open cart and held carts, in the order in which they were held. */
export async function readCarts(storage: KeyValueStorage, storeId: string): Promise<Cart[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(storeId)));
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values
    .flatMap((json): Cart[] => (json === null ? [] : [JSON.parse(json)]))
    .sort((first, second) => (first.heldAt ?? 0) - (second.heldAt ?? 0));
}

/**
 * Stores each cart under its own key, which bounds the size of a value. With the open cart last in `carts`, an
 * interrupted write never leaves two open carts.
 */
export async function writeCarts(
  storage: KeyValueStorage,
  storeId: string,
  carts: Cart[],
  savedCarts: Cart[] | null
): Promise<void> {
  const deletedCarts = (savedCarts ?? []).filter((saved) => !carts.some(({ id }) => id === saved.id));
  for (const { id } of deletedCarts) {
    await storage.removeItem(getKeyPrefix(storeId) + id);
  }
  for (const cart of carts.filter((candidate) => !savedCarts?.includes(candidate))) {
    await storage.setItem(getKeyPrefix(storeId) + cart.id, JSON.stringify(cart));
  }
}
