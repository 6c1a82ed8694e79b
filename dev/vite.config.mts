import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

function resolvePath(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

// The .web extensions select the libraries' own browser implementations. app/ has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-calendars ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: resolvePath('preview'),
  cacheDir: resolvePath('../.cache/vite'),
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: resolvePath('../app/') },
    ],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  server: { fs: { allow: [resolvePath('..')] } },
  build: {
    outDir: resolvePath('../.cache/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5_000,
    rolldownOptions: { moduleTypes, input: [resolvePath('preview/index.html'), resolvePath('preview/phone.html')] },
  },
}));
