import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, type MigrationManifest, persistReducer } from 'redux-persist';

import type { KeyValueStorage } from '@/context';

interface PersistOptions<State> {
  key: string;
  storage: KeyValueStorage;
  /** Raise it, and add a migration under the new number, whenever the stored shape changes. */
  version: number;
  migrations?: MigrationManifest;
  /** The fields to store. The default is all of them. */
  fields?: (keyof State & string)[];
}

/** Makes a slice survive restarts. Its state must be an object. */
export function persistSlice<State extends object>(
  reducer: Reducer<State>,
  { key, storage, version, migrations = {}, fields }: PersistOptions<NoInfer<State>>
): Reducer<State> {
  // With the default timeout, slow storage would start the app empty and then overwrite what was stored.
  const config = { key, storage, version, migrate: createMigrate(migrations), whitelist: fields, timeout: 0 };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
