import { KEY_PREFIX } from 'redux-persist';

import type { Session } from '@/api';
import type { KeyValueStorage, Services } from '@/context';
import { TOKEN_KEY } from '@/store/auth/tokenStorage';

/** Sets `fields` of the persisted slice `key`, as an earlier run of the app would have left them. */
export async function writeStoredSlice(storage: KeyValueStorage, key: string, fields: object): Promise<void> {
  const storedFields: object = JSON.parse((await storage.getItem(KEY_PREFIX + key)) ?? '{}');
  // redux-persist serializes each field separately.
  const newFields = Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)]));
  await storage.setItem(KEY_PREFIX + key, JSON.stringify({ ...storedFields, ...newFields }));
}

export async function writeStoredSession(services: Services, token: string, session: Session): Promise<void> {
  await services.secureStorage.setItem(TOKEN_KEY, token);
  await writeStoredSlice(services.storage, 'auth', { session, tokenIssuedAtMs: Date.now() });
  await writeStoredSlice(services.storage, 'settings', { hasAcceptedPrivacyNotice: true });
}
