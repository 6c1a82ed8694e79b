import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItem, getItem, setItem, type SensitiveInfoOptions } from 'react-native-sensitive-info';

import type { KeyValueStorage, SecureStorage } from '@/context';

const SECURE_OPTIONS: SensitiveInfoOptions = {
  // SceneDelegate.swift excludes the Keychain items of this service from backups.
  service: 'com.kaizhang.pos.session',
  // The library's default asks for a fingerprint or face on every read.
  accessControl: 'none',
};

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await getItem(key, SECURE_OPTIONS);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, SECURE_OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, SECURE_OPTIONS);
  },
};
