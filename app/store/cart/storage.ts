import type { KeyValueStorage } from '@/context';

import { listKeys, readJsonValues } from '../jsonStorage';
import type { Cart } from './types';

const FORMAT_VERSION = 1;

function getKeyPrefix(storeId: string): string {
  return `cart/v${FORMAT_VERSION}/${storeId}/`;
}

/** Reads the store's open cart and held carts, in the order in which they were held. */
export async function readCarts(storage: KeyValueStorage, storeId: string): Promise<Cart[]> {
  const carts = await readJsonValues<Cart>(storage, getKeyPrefix(storeId));
  return carts.sort((first, second) => (first.heldAt ?? 0) - (second.heldAt ?? 0));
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
  const getKey = ({ id }: Cart): string => getKeyPrefix(storeId) + id;
  const keys = carts.map(getKey);
  const savedKeys = savedCarts?.map(getKey) ?? (await listKeys(storage, getKeyPrefix(storeId)));
  for (const key of savedKeys.filter((savedKey) => !keys.includes(savedKey))) {
    await storage.removeItem(key);
  }
  for (const cart of carts.filter((candidate) => !savedCarts?.includes(candidate))) {
    await storage.setItem(getKey(cart), JSON.stringify(cart));
  }
}
