import { type Permission, PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** iOS has none to request: it prompts when the BleManager is created, and reports a denial as a state. */
function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [];
  }
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

export async function hasRuntimePermissions(): Promise<boolean> {
  const results = await Promise.all(getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)));
  return results.every(Boolean);
}

export async function requestRuntimePermissions(): Promise<void> {
  if (!(await hasRuntimePermissions())) {
    await PermissionsAndroid.requestMultiple(getRuntimePermissions());
  }
}
