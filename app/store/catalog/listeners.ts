import { type Topic, topicsChanged } from '@/api';

import { persistByStore } from '../storeScopedPersistence';
import type { AppStartListening, AppThunk } from '../types';
import { buildLookupIndexes, selectProducts } from './selectors';
import { catalogClosed, catalogRestored } from './slice';
import { readCatalog, writeCatalog } from './storage';
import { refreshCampaigns, refreshCatalog, refreshStaffNames } from './thunks';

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
