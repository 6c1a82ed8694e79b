import type { Services } from '@/context';

import { version } from '../../package.json';
import { FakeBluetooth } from '../bluetooth';
import { FakeCamera } from './FakeCamera';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifier } from './FakeNotifier';
import { FakePicker } from './FakePicker';
import { FakeSharing } from './FakeSharing';
import { MemoryStorage } from './MemoryStorage';

export function createFakeServices() {
  return {
    apiBaseUrl: 'https://api.test',
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    network: new FakeNetwork(),
    bluetooth: new FakeBluetooth(),
    camera: new FakeCamera(),
    photoPicker: new FakePicker(),
    documentPicker: new FakePicker(),
    sharing: new FakeSharing(),
    deviceInfo: { appVersion: version, buildNumber: '1', openAppSettings: async () => undefined },
    locale: { getLanguageTags: () => ['en-US'] },
    notifier: new FakeNotifier(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
