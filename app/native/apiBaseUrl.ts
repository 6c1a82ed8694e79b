import { type TurboModule, TurboModuleRegistry } from 'react-native';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

export interface BuildSettings {
  /** The value of KAIZHANG_API_URL when the bundle was built. */
  apiUrl: string | undefined;
  isRelease: boolean;
}

const DEBUG_API_PORT = 8000;

/** The phone reached Metro at this host, so it also reaches an API on the same machine there. */
function getMetroHost(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  return /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}

export function resolveApiBaseUrl({ apiUrl, isRelease }: BuildSettings): string {
  if (isRelease && !apiUrl?.startsWith('https://')) {
    throw new Error(`KAIZHANG_API_URL must start with https:// in a release build, got "${apiUrl}"`);
  }
  return apiUrl ? apiUrl.replace(/\/+$/, '') : `http://${getMetroHost()}:${DEBUG_API_PORT}`;
}
