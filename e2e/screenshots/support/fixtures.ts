import type { Language } from '@/lang';

import { createExtremeStore, loadDemoStore, type SceneStore } from './stores';
import { test as baseTest } from '../../support';

export interface SceneOptions {
  language: Language;
  /** Selects the small phone, 130% text and a store with extreme content. */
  isExtreme: boolean;
  serverUrl: string;
}

export const test = baseTest.extend<object, SceneOptions & { store: SceneStore }>({
  language: ['en', { scope: 'worker', option: true }],
  isExtreme: [false, { scope: 'worker', option: true }],
  serverUrl: ['', { scope: 'worker', option: true }],
  apiUrl: [({ serverUrl }, provide) => provide(serverUrl), { scope: 'worker' }],
  store: [
    async ({ apiUrl, isExtreme, language }, provide) =>
      provide(await (isExtreme ? createExtremeStore(apiUrl, language) : loadDemoStore(apiUrl))),
    { scope: 'worker' },
  ],
});
