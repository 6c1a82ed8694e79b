export type BluetoothState = 'unknown' | 'unsupported' | 'unauthorized' | 'poweredOff' | 'poweredOn';

/** `locationOff`: Android 11 and older scan only while the system location switch is on. */
export type ScanFailure = 'locationOff' | 'scanFailed';

/** All UUIDs in this interface are in lowercase 128-bit form. */
export interface Advertisement {
  /** A MAC address on Android and a UUID on iOS, so it is valid only on this phone. */
  id: string;
  name: string | null;
  rssi: number | null;
  serviceUuids: string[];
}

export interface GattCharacteristic {
  serviceUuid: string;
  uuid: string;
  canWriteWithResponse: boolean;
  canWriteWithoutResponse: boolean;
  /** True for notifications and for indications. */
  canNotify: boolean;
}

export interface BluetoothLink {
  /** The negotiated MTU in bytes, or null if the platform did not report it. */
  mtu: number | null;
  characteristics: GattCharacteristic[];
  /** Writes one value. The transport does not split it, so `bytes` must fit in MTU minus 3. */
  write(characteristic: GattCharacteristic, bytes: Uint8Array, options: { withResponse: boolean }): Promise<void>;
  /** Delivers notifications until the link closes. */
  subscribe(characteristic: GattCharacteristic, listener: (bytes: Uint8Array) => void): void;
  /** Also resolves if the link has already closed. */
  disconnect(): Promise<void>;
}

export interface ConnectOptions {
  timeoutMs: number;
  /** Called at most once, when the link closes for any reason. */
  onDisconnect: () => void;
}

export interface BluetoothTransport {
  /** Shows the system prompt if the permission is undecided. The outcome arrives through `onStateChange`. */
  requestPermission(): Promise<void>;
  /** Reports the current state, then each change. On iOS the first call shows the permission prompt. */
  onStateChange(listener: (state: BluetoothState) => void): () => void;
  /** Scans without a service filter and returns the function that stops the scan. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void
  ): () => void;
  /** Connects and discovers the characteristics. On Android a second call for one device closes the first link. */
  connect(deviceId: string, options: ConnectOptions): Promise<BluetoothLink>;
}
