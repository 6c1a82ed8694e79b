import { join } from 'node:path';

/** Builds the preview and serves it on a free port. Workers read its address from PREVIEW_URL. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const { build, preview } = await import('vite');
  const config = { configFile: join(__dirname, '../../dev/vite.config.mts'), logLevel: 'warn' } as const;
  await build({ ...config, build: { minify: false, reportCompressedSize: false } });
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
