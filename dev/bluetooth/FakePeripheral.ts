import type { Advertisement, GattCharacteristic } from '@/context/bluetooth';

/** The device side of one link. */
export interface FakePeripheralSession {
  notify(bytes: Uint8Array): void;
  close(): void;
}

/** A simulated Bluetooth LE device. It accepts one link at a time, as printers and serial bridges do. */
export abstract class FakePeripheral {
  abstract readonly advertisement: Advertisement;
  abstract readonly characteristics: GattCharacteristic[];

  mtu: number | null = 23;
  isPoweredOn = true;
  protected session: FakePeripheralSession | null = null;
  private readonly listeners = new Set<() => void>();

  get isConnected(): boolean {
    return this.session !== null;
  }

  abstract receiveBytes(bytes: Uint8Array): void;

  openSession(session: FakePeripheralSession): void {
    this.dropLink();
    this.session = session;
    this.emitChange();
  }

  dropLink(): void {
    const session = this.session;
    this.session = null;
    session?.close();
    this.emitChange();
  }

  setPoweredOn(isPoweredOn: boolean): void {
    this.isPoweredOn = isPoweredOn;
    if (!isPoweredOn) {
      this.dropLink();
    }
    this.emitChange();
  }

  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected emitChange(): void {
    this.listeners.forEach((listener) => listener());
  }
}
