import axios from 'axios';

import type { Session } from '@/api';
import { selectAuthStatus } from '@/store';
import { type AppStore, createAppStore } from '@/store/createAppStore';

import { createFakeServices, type FakeServices, writeStoredSession, writeStoredSlice } from '../fakes';
import { buildSession } from './sessions';
import { StandInServer } from './StandInServer';

/** 12:00 on Tuesday 10 March 2026 in the store's time zone. */
export const TEST_NOW = new Date('2026-03-10T12:00:00+08:00');

export interface StoreOptions {
  server?: StandInServer;
  /** Pass the services of an earlier start to restart the app with the same storage. */
  services?: FakeServices;
  /** The stored session. The default is an owner's; null stores none. */
  session?: Session | null;
  hasAcceptedPrivacyNotice?: boolean;
  now?: Date;
}

export interface StartedStore {
  store: AppStore;
  server: StandInServer;
  services: FakeServices;
}

let stopStore: (() => void) | undefined;

afterEach(() => {
  if (stopStore) {
    stopStore();
    stopStore = undefined;
    jest.clearAllTimers();
  }
});

/** Starts the real Redux store, with its listeners, on fakes and fake timers. A second call stops the first store. */
export async function startAppStore({
  server = new StandInServer(),
  services = createFakeServices(),
  session = buildSession(),
  hasAcceptedPrivacyNotice = true,
  now = TEST_NOW,
}: StoreOptions = {}): Promise<StartedStore> {
  if (stopStore) {
    await jest.advanceTimersByTimeAsync(50);
    stopStore();
  }
  jest.useFakeTimers({ now });
  server.setDefault('GET /health', {});
  if (session) {
    server.setDefault('GET /auth/session', session);
    await writeStoredSession(services, 'stored-token', session);
  }
  await writeStoredSlice(services.storage, 'settings', { hasAcceptedPrivacyNotice });

  axios.defaults.adapter = services.network.wrapAdapter(server.adapter);
  const { store, start } = createAppStore(services);
  stopStore = start();
  while (selectAuthStatus(store.getState()) === 'restoring') {
    await jest.advanceTimersByTimeAsync(1);
  }
  await jest.advanceTimersByTimeAsync(0);
  return { store, server, services };
}
