import axios, { type AxiosAdapter } from 'axios';

import { createWebSocketNotifier } from '@/api';
import type { Notifier, Services } from '@/context';

import { createFakeServices, type FakeServices } from '../fakes';
import { createBrowserStorage, drawPhoto, pickBrowserFile, pickBrowserTextFile } from './browserAdapters';
import { API_URL, requestJson } from './devServer';
import { Observable } from '../fakes/Observable';

const OFFLINE_KEY = 'offline';

export interface SmsMessage {
  phone: string;
  code: string;
}

/** The app's services, with the controls that the developer panel and the Playwright tests use. */
export interface PreviewPhone extends Pick<FakeServices, 'bluetooth' | 'camera' | 'network' | 'sharing'> {
  services: Services;
  lastSms: Observable<SmsMessage | null>;
}

declare global {
  interface Window {
    phone?: PreviewPhone;
  }
}

function receiveSmsAfterRequest(adapter: AxiosAdapter, lastSms: PreviewPhone['lastSms']): AxiosAdapter {
  return async (config) => {
    const response = await adapter(config);
    if (config.url === '/auth/sms/request') {
      const { phone } = JSON.parse(config.data);
      const { code } = await requestJson<{ code: string }>(`/dev/sms/${phone}`);
      lastSms.set({ phone, code });
    }
    return response;
  };
}

function createNotifier({ isConnected }: FakeServices['network']): Notifier {
  const notifier = createWebSocketNotifier(API_URL);
  return {
    register: notifier.register,
    onMessage: (listener) => notifier.onMessage((message) => isConnected.get() && listener(message)),
  };
}

export function createPreviewPhone(): PreviewPhone {
  const fakes = createFakeServices();
  const { bluetooth, camera, network, sharing } = fakes;
  const lastSms = new Observable<SmsMessage | null>(null);

  // The switch survives a reload, so that a start without a network can be tried.
  network.isConnected.set(sessionStorage.getItem(OFFLINE_KEY) !== 'true');
  network.isConnected.subscribe((isConnected) => sessionStorage.setItem(OFFLINE_KEY, String(!isConnected)));
  axios.defaults.adapter = network.wrapAdapter(receiveSmsAfterRequest(axios.getAdapter('xhr'), lastSms));

  camera.takePhoto = drawPhoto;

  const services: Services = {
    ...fakes,
    apiBaseUrl: API_URL,
    storage: createBrowserStorage('storage/'),
    secureStorage: createBrowserStorage('secure/'),
    photoPicker: { pickPhoto: () => pickBrowserFile('image/*') },
    documentPicker: { pickSpreadsheet: () => pickBrowserFile('.csv,.xls,.xlsx'), pickTextFile: pickBrowserTextFile },
    locale: { getLanguageTags: () => [...navigator.languages] },
    notifier: createNotifier(network),
  };
  return { services, bluetooth, camera, network, sharing, lastSms };
}
