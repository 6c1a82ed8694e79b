import { fileURLToPath } from 'node:url';

import { defineConfig, mergeConfig } from 'vite';

import createPreviewConfig from '../vite.config.mjs';

/** The preview, with text that scales as on a phone. */
export default defineConfig((environment) =>
  mergeConfig(createPreviewConfig(environment), {
    logLevel: 'warn',
    resolve: {
      alias: [{ find: /^react-native$/, replacement: fileURLToPath(new URL('scaledText.tsx', import.meta.url)) }],
    },
    build: { outDir: '../../.cache/screenshots-preview', minify: false, reportCompressedSize: false },
  })
);
