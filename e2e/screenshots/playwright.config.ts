import { defineConfig } from '@playwright/test';

import type { Language } from '@/lang';

import type { SceneOptions } from './support/fixtures';
import baseConfig from '../../playwright.config';

const LANGUAGES: Language[] = ['zh-CN', 'en'];
const API_PORT = process.env.PORT ?? '8090';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5190';
const VITE_OPTIONS = '--config dev/screenshots/vite.config.mts';
const DEMO_DATA_TIMEOUT_MS = 600_000;

process.env.PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}/`;
const serverUrl = `http://127.0.0.1:${API_PORT}`;

export default defineConfig<object, SceneOptions>({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  globalSetup: undefined,
  timeout: 300_000,
  use: { ...baseConfig.use, serverUrl, contextOptions: { reducedMotion: 'reduce' } },
  projects: LANGUAGES.flatMap((language) => [
    { name: language, use: { language, locale: language } },
    {
      name: `${language}-extreme`,
      use: { language, locale: language, isExtreme: true, viewport: { width: 360, height: 640 } },
    },
  ]),
  webServer: [
    {
      command: '.venv/bin/python -m dev --temporary-database',
      cwd: '../../server',
      env: { PORT: API_PORT },
      url: `${serverUrl}/health`,
      reuseExistingServer: true,
      timeout: DEMO_DATA_TIMEOUT_MS,
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: '../..',
      url: process.env.PREVIEW_URL,
    },
  ],
});
