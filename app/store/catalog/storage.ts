import type { KeyValueStorage } from '@/context';

import type { Catalog, CatalogProduct } from './types';

const FORMAT_VERSION = 1;
// Android cannot read a large stored value. 500 products with the longest valid fields take under 1 MB.
const PRODUCTS_PER_CHUNK = 500;

interface Manifest extends Omit<Catalog, 'products'> {
  chunkCount: number;
}

function getKey(storeId: string, name: string | number): string {
  return `catalog/v${FORMAT_VERSION}/${storeId}/${name}`;
}

function listChunkIndexes(chunkCount: number): number[] {
  return Array.from({ length: chunkCount }, (_, index) => index);
}

function getChunk(products: CatalogProduct[], chunkIndex: number): CatalogProduct[] {
  return products.slice(chunkIndex * PRODUCTS_PER_CHUNK, (chunkIndex + 1) * PRODUCTS_PER_CHUNK);
}

async function readRequiredJson<Value>(storage: KeyValueStorage, key: string): Promise<Value> {
  const json = await storage.getItem(key);
  if (json === null) {
    throw new Error(`storage has no value for key "${key}"`);
  }
  return JSON.parse(json);
}

/** Returns null when the cache is absent or unreadable; the catalog is then downloaded in full. */
export async function readCatalog(storage: KeyValueStorage, storeId: string): Promise<Catalog | null> {
  try {
    const { chunkCount, ...manifest } = await readRequiredJson<Manifest>(storage, getKey(storeId, 'manifest'));
    const chunks = await Promise.all(
      listChunkIndexes(chunkCount).map((index) => readRequiredJson<CatalogProduct[]>(storage, getKey(storeId, index)))
    );
    return { ...manifest, products: chunks.flat() };
  } catch {
    return null;
  }
}

/**
 * Writes the chunks that differ from `saved`, then the manifest. An interrupted write therefore leaves the old version
 * number, and the next update downloads the same changes again.
 */
export async function writeCatalog(
  storage: KeyValueStorage,
  storeId: string,
  { products, ...catalog }: Catalog,
  saved: Catalog | null
): Promise<void> {
  const manifestKey = getKey(storeId, 'manifest');
  const savedProducts = saved?.products ?? [];
  if (!saved || savedProducts.some(({ id }, index) => products[index]?.id !== id)) {
    // A full download may have moved products between chunks, so old and new chunks must never be read together.
    await storage.removeItem(manifestKey);
  }

  const chunkCount = Math.ceil(products.length / PRODUCTS_PER_CHUNK);
  for (const chunkIndex of listChunkIndexes(chunkCount)) {
    const chunk = getChunk(products, chunkIndex);
    const savedChunk = getChunk(savedProducts, chunkIndex);
    if (chunk.some((product, index) => product !== savedChunk[index])) {
      await storage.setItem(getKey(storeId, chunkIndex), JSON.stringify(chunk));
    }
  }
  const manifest: Manifest = { ...catalog, chunkCount };
  await storage.setItem(manifestKey, JSON.stringify(manifest));
}
