import { type Topic, topicsChanged } from '@/api';

import { selectIsOnline } from '../network/slice';
import { persistByStore } from '../storeScopedPersistence';
import type { AppStartListening, AppThunk } from '../types';
import { buildLookupIndexes, selectProducts } from './selectors';
import { catalogClosed, catalogRestored, downloadInterrupted } from './slice';
import { readCatalog, writeCatalog } from './storage';
import { refreshCampaigns, refreshCatalog, refreshStaffNames } from './thunks';

const RETRY_DELAY_MS = 10_000;

/** Runs one refresh at a time. Any number of changes that arrive during it cause one more. */
function refreshOnTopic(startListening: AppStartListening, topic: Topic, refresh: () => AppThunk<Promise<void>>): void {
  let isStale = false;
  let isRefreshing = false;
  startListening({
    predicate: (action) =>
      catalogRestored.match(action) || (topicsChanged.match(action) && action.payload.includes(topic)),
    effect: async (_action, { dispatch }) => {
      isStale = true;
      while (isStale && !isRefreshing) {
        isStale = false;
        isRefreshing = true;
        try {
          await dispatch(refresh());
        } finally {
          isRefreshing = false;
        }
      }
    },
  });

  // Without this, one lost request would leave old prices until the next change. A reconnection refreshes by itself.
  startListening({
    predicate: (action) => downloadInterrupted.match(action) && action.payload === topic,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(RETRY_DELAY_MS);
      if (selectIsOnline(getState())) {
        await dispatch(refresh());
      }
    },
  });
}

export function addCatalogListeners(startListening: AppStartListening): void {
  persistByStore(startListening, {
    select: ({ catalog }) => (catalog.status === 'ready' ? catalog.data : null),
    read: readCatalog,
    write: writeCatalog,
    createResetAction: catalogClosed,
    createRestoreAction: catalogRestored,
  });
  startListening({
    predicate: (_action, state, previousState) => selectProducts(state) !== selectProducts(previousState),
    effect: (_action, { getState }) => buildLookupIndexes(getState()),
  });
  refreshOnTopic(startListening, 'catalog', refreshCatalog);
  refreshOnTopic(startListening, 'marketing', refreshCampaigns);
  refreshOnTopic(startListening, 'staff', refreshStaffNames);
}
