import { createWebSocketNotifier } from '@/api';
import type { Services } from '@/context';

import { type BuildSettings, resolveApiBaseUrl } from './apiBaseUrl';
import { createBluetoothTransport } from './bluetooth/transport';
import { camera } from './camera';
import { createDeviceInfo, locale } from './device';
import { documentPicker } from './documentPicker';
import { createNetworkMonitor } from './network';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { secureStorage, storage } from './storage';

export function createNativeServices(buildSettings: BuildSettings): Services {
  const apiBaseUrl = resolveApiBaseUrl(buildSettings);
  return {
    apiBaseUrl,
    storage,
    secureStorage,
    network: createNetworkMonitor(),
    bluetooth: createBluetoothTransport(),
    camera,
    photoPicker,
    documentPicker,
    sharing,
    deviceInfo: createDeviceInfo(),
    locale,
    notifier: createWebSocketNotifier(apiBaseUrl),
  };
}
