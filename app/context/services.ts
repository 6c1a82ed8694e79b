import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { BluetoothTransport } from './bluetooth';

export type Unsubscribe = () => void;
export type PermissionResult = 'granted' | 'denied';

/** String storage that survives restarts. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Storage in the iOS Keychain or behind the Android Keystore. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface CameraViewProps {
  /** While false, the view reports no codes. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each frame that holds a barcode or a QR code, so one code repeats while it stays in view. */
  onCode(code: string): void;
  /** Called when the phone has no back camera or the camera fails to start. */
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<PickedFile>;
}

export interface PhotoCameraProps extends Pick<CameraViewProps, 'onError' | 'style'> {
  ref: Ref<PhotoCameraHandle>;
}

export interface Camera {
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): Promise<PermissionResult>;
  /** The live picture. Render it only after the permission is granted. */
  View: ComponentType<CameraViewProps>;
  /** The live picture for taking a photo. */
  PhotoView: ComponentType<PhotoCameraProps>;
}

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  /** The value to append to a FormData. React Native's FormData takes `{uri, name, type}`. */
  formDataValue: Blob | { uri: string; name: string; type: string };
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Picks one photo from the gallery. */
  pickPhoto(): Promise<PickResult>;
}

export interface DocumentPicker {
  /** Picks one CSV or Excel file. */
  pickSpreadsheet(): Promise<PickResult>;
  /** Picks a text file and returns its content, or null when cancelled. */
  pickTextFile(): Promise<string | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  base64: string;
}

/** The system share sheet. Both methods also resolve when the user dismisses it. */
export interface Sharing {
  shareText(text: string, title?: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface DeviceInfo {
  appVersion: string;
  buildNumber: string;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface Locale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}

export interface NotifierMessage {
  /** The kind of data that changed, `ready` after each connection, or `disconnected` after each lost one. */
  topic: string;
}

/** Tells the app which data another phone of the store has changed. */
export interface Notifier {
  /** Receives the store's messages until unsubscribed. `getToken` is called for each connection attempt. */
  register(getToken: () => string | null): Unsubscribe;
  onMessage(listener: (message: NotifierMessage) => void): Unsubscribe;
}

/** Everything that the app takes from the phone. index.js passes native adapters; the preview and tests pass fakes. */
export interface Services {
  /** The API's address, without a trailing slash. */
  apiBaseUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  bluetooth: BluetoothTransport;
  camera: Camera;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  deviceInfo: DeviceInfo;
  locale: Locale;
  notifier: Notifier;
}
