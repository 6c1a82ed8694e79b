import type { PagedItems } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import { refreshCatalog, selectCatalogStatus } from '@/store/catalog';

const DOWNLOAD_ERROR = { status: null, code: 'network_error', message: 'The catalog download failed', details: {} };

/** Gives `items` from the cached catalog the loading and error states of its first download. */
export function useCatalogList<Item>(items: readonly Item[]): PagedItems<Item> {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogStatus);
  return {
    items,
    isLoading: status === 'loading',
    error: status === 'failed' ? DOWNLOAD_ERROR : undefined,
    refetch: () => dispatch(refreshCatalog()),
  };
}
