import type {
  Advertisement,
  BluetoothLink,
  BluetoothState,
  BluetoothTransport,
  ConnectOptions,
  ScanFailure,
} from '@/context/bluetooth';

import type { FakePeripheral } from './FakePeripheral';
import { FakePrinter } from './FakePrinter';
import { FakeScale } from './FakeScale';

const ADVERTISING_INTERVAL_MS = 1000;
const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;

/** A transport with one printer and one scale in range. It enforces the limits of a real link. */
export class FakeBluetooth implements BluetoothTransport {
  readonly printer = new FakePrinter();
  readonly scale = new FakeScale();
  readonly peripherals: FakePeripheral[] = [this.printer, this.scale];

  state: BluetoothState = 'poweredOn';
  scanFailure: ScanFailure | null = null;
  private readonly stateListeners = new Set<(state: BluetoothState) => void>();

  setState(state: BluetoothState): void {
    this.state = state;
    if (state !== 'poweredOn') {
      this.peripherals.forEach((peripheral) => peripheral.dropLink());
    }
    this.stateListeners.forEach((listener) => listener(state));
  }

  setScanFailure(scanFailure: ScanFailure | null): void {
    this.scanFailure = scanFailure;
    this.setState(this.state);
  }

  requestPermission(): Promise<void> {
    return Promise.resolve();
  }

  onStateChange(listener: (state: BluetoothState) => void): () => void {
    this.stateListeners.add(listener);
    listener(this.state);
    return () => this.stateListeners.delete(listener);
  }

  startScan(onAdvertisement: (advertisement: Advertisement) => void, onFailure: (failure: ScanFailure) => void) {
    if (this.scanFailure) {
      onFailure(this.scanFailure);
      return () => undefined;
    }
    const advertise = () =>
      this.peripherals
        .filter((peripheral) => this.state === 'poweredOn' && peripheral.isPoweredOn && !peripheral.isConnected)
        .forEach((peripheral) => onAdvertisement(peripheral.advertisement));
    advertise();
    const timer = setInterval(advertise, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async connect(deviceId: string, { onDisconnect }: ConnectOptions): Promise<BluetoothLink> {
    const peripheral = this.peripherals.find(({ advertisement }) => advertisement.id === deviceId);
    if (this.state !== 'poweredOn' || !peripheral?.isPoweredOn) {
      throw new Error(`Device ${deviceId} is unreachable in state ${this.state}`);
    }
    return openLink(peripheral, onDisconnect);
  }
}

function openLink(peripheral: FakePeripheral, onDisconnect: () => void): BluetoothLink {
  const maxValueBytes = (peripheral.mtu ?? DEFAULT_MTU) - ATT_HEADER_BYTES;
  const listeners: ((bytes: Uint8Array) => void)[] = [];
  let isOpen = true;
  peripheral.openSession({
    notify: (bytes) => listeners.forEach((listener) => listener(bytes)),
    close: () => {
      isOpen = false;
      onDisconnect();
    },
  });
  return {
    mtu: peripheral.mtu,
    characteristics: peripheral.characteristics,
    async write(characteristic, bytes, { withResponse }) {
      if (!isOpen) {
        throw new Error(`Device ${peripheral.advertisement.id} is not connected`);
      }
      if (!(withResponse ? characteristic.canWriteWithResponse : characteristic.canWriteWithoutResponse)) {
        throw new Error(`Characteristic ${characteristic.uuid} does not support withResponse=${withResponse}`);
      }
      if (bytes.length > maxValueBytes) {
        throw new Error(`Value of ${bytes.length} bytes exceeds the limit of ${maxValueBytes}`);
      }
      peripheral.receiveBytes(bytes);
    },
    subscribe(_characteristic, listener) {
      listeners.push(listener);
    },
    async disconnect() {
      if (isOpen) {
        peripheral.dropLink();
      }
    },
  };
}
