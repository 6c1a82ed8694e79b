import { Linking } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceInfo, Locale } from '@/context';

export function createDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    openAppSettings: () => Linking.openSettings(),
  };
}

export const locale: Locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
