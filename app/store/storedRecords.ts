import type { KeyValueStorage } from '@/context';

import { readJsonValues, tryWriteJson } from './jsonStorage';

export interface StoredRecord {
  storeId: string;
  clientRef: string;
}

/** Stores each record under its own key, so one write is atomic and never rewrites another sale. */
export function defineStoredRecords<Value extends StoredRecord>(name: string, version: number) {
  const getKeyPrefix = (storeId: string): string => `${name}/v${version}/${storeId}/`;
  const getKey = ({ storeId, clientRef }: StoredRecord): string => getKeyPrefix(storeId) + clientRef;

  return {
    readAll: (storage: KeyValueStorage, storeId: string): Promise<Value[]> =>
      readJsonValues<Value>(storage, getKeyPrefix(storeId)),

    /** Rejects on failure. Use it before anything depends on the record. */
    write: (storage: KeyValueStorage, record: Value): Promise<void> =>
      storage.setItem(getKey(record), JSON.stringify(record)),

    // A failure of these two leaves the earlier version, whose request is repeated with its `clientRef` after a restart.
    tryWrite: (storage: KeyValueStorage, record: Value): Promise<void> => tryWriteJson(storage, getKey(record), record),
    tryRemove: (storage: KeyValueStorage, record: Value): Promise<void> => tryWriteJson(storage, getKey(record), null),
  };
}
