import type { KeyValueStorage } from '@/context';

export interface StoredRecord {
  storeId: string;
  clientRef: string;
}

/** Stores each record under its own key, so one write is atomic and never rewrites another sale. */
export function defineStoredRecords<Value extends StoredRecord>(name: string, version: number) {
  const getKeyPrefix = (storeId: string): string => `${name}/v${version}/${storeId}/`;
  const getKey = ({ storeId, clientRef }: StoredRecord): string => getKeyPrefix(storeId) + clientRef;

  async function readRecord(storage: KeyValueStorage, key: string): Promise<Value[]> {
    try {
      const json = await storage.getItem(key);
      return json === null ? [] : [JSON.parse(json)];
    } catch (error) {
      // The key is kept for the next start, and must not prevent the other records from loading.
      console.warn(`Could not read the record at key ${key}`, error);
      return [];
    }
  }

  return {
    async readAll(storage: KeyValueStorage, storeId: string): Promise<Value[]> {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(storeId)));
      return (await Promise.all(keys.map((key) => readRecord(storage, key)))).flat();
    },

    /** Rejects on failure. Use it before anything depends on the record. */
    write: (storage: KeyValueStorage, record: Value): Promise<void> =>
      storage.setItem(getKey(record), JSON.stringify(record)),

    /**
     * Records what the server answered, or deletes the record. A failure only leaves the earlier version, whose
     * request is repeated with the same `clientRef` after a restart.
     */
    async update(storage: KeyValueStorage, record: Value, change: 'write' | 'remove'): Promise<void> {
      try {
        await (change === 'write' ? this.write(storage, record) : storage.removeItem(getKey(record)));
      } catch (error) {
        console.warn(`Could not ${change} the record at key ${getKey(record)}`, error);
      }
    },
  };
}
