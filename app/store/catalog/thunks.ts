import type { AxiosInstance } from 'axios';

import {
  type GetCatalogChangesApiResponse,
  isRefusal,
  type ListCampaignsApiResponse,
  type ListStaffNamesApiResponse,
  toApiError,
  type Topic,
} from '@/api';

import { selectSession } from '../auth/selectors';
import type { AppThunk } from '../types';
import {
  campaignsReceived,
  catalogDownloadFailed,
  catalogDownloadStarted,
  downloadInterrupted,
  omitCost,
  productsReceived,
  staffNamesReceived,
} from './slice';

// These downloads bypass RTK Query, which would keep and compare a second copy of every product.

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

const PAGE_LIMIT = 200;

/** Returns the last page with the items of all pages. */
async function fetchAllPages<Response extends Page>(
  httpClient: AxiosInstance,
  url: string,
  params: object
): Promise<Response> {
  const items: Response['items'] = [];
  let page: Response | undefined;
  do {
    page = (await httpClient.get<Response>(url, { params: { ...params, cursor: page?.nextCursor } })).data;
    items.push(...page.items);
  } while (page.nextCursor);
  return { ...page, items };
}

/** Resolves to null when the download fails, or when another store has signed in meanwhile. */
function downloadForStore<Result>(
  topic: Topic,
  download: (httpClient: AxiosInstance) => Promise<Result>
): AppThunk<Promise<Result | null>> {
  return async (dispatch, getState, { httpClient }) => {
    const storeId = selectSession(getState())?.store.id;
    if (!storeId || !getState().catalog.isRestored) {
      return null;
    }
    try {
      const result = await download(httpClient);
      return selectSession(getState())?.store.id === storeId ? result : null;
    } catch (error) {
      // The HTTP client reports an outage or a 401 itself, and the cached copy stays in use.
      if (!isRefusal(toApiError(error))) {
        dispatch(downloadInterrupted(topic));
      }
      return null;
    }
  };
}

async function fetchChanges(httpClient: AxiosInstance, sinceVersion: number) {
  const changes = await fetchAllPages<GetCatalogChangesApiResponse>(httpClient, '/catalog', { sinceVersion });
  return { ...changes, isComplete: sinceVersion === 0 };
}

/** Downloads the products and categories that changed since the cached version. */
export function refreshCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(catalogDownloadStarted());
    const sinceVersion = getState().catalog.data.version;
    const changes = await dispatch(
      downloadForStore('catalog', async (httpClient) => {
        const latest = await fetchChanges(httpClient, sinceVersion);
        // A lower version means that the server was restored from a backup.
        return latest.version < sinceVersion ? fetchChanges(httpClient, 0) : latest;
      })
    );
    const { data, status } = getState().catalog;
    if (!changes) {
      dispatch(catalogDownloadFailed());
    } else if (data.version !== sinceVersion) {
      // A concurrent refresh finished first, and these changes may be older than its result.
      await dispatch(refreshCatalog());
    } else if (changes.version !== sinceVersion || status !== 'ready') {
      const { version, categories, isComplete, items } = changes;
      dispatch(productsReceived({ version, categories, isComplete, products: items.map(omitCost) }));
    }
  };
}

/** Caches running and upcoming discount campaigns, so that one can also begin while the phone is offline. */
export function refreshCampaigns(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const params = { current: true, limit: PAGE_LIMIT };
    const page = await dispatch(
      downloadForStore('marketing', (httpClient) =>
        fetchAllPages<ListCampaignsApiResponse>(httpClient, '/campaigns', params)
      )
    );
    if (page) {
      const campaigns = page.items.flatMap((campaign) => {
        if (campaign.kind !== 'discount' || !campaign.active) {
          return [];
        }
        const { name, startsAt, endsAt } = campaign;
        const { discountPct, categoryIds = [] } = campaign.params;
        return [{ name, startsAt, endsAt, discountPct, categoryIds }];
      });
      dispatch(campaignsReceived(campaigns));
    }
  };
}

export function refreshStaffNames(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const page = await dispatch(
      downloadForStore('staff', (httpClient) =>
        fetchAllPages<ListStaffNamesApiResponse>(httpClient, '/staff/names', {})
      )
    );
    if (page) {
      dispatch(staffNamesReceived(page.items));
    }
  };
}
