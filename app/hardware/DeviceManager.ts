import type { BluetoothState, BluetoothTransport, Unsubscribe } from '@/context';

import { DeviceConnection } from './bluetooth/DeviceConnection';
import { type DeviceFailure, getDeviceFailure } from './bluetooth/errors';
import { ObservableValue } from './bluetooth/ObservableValue';
import type { DeviceKind } from './bluetooth/profiles';
import { PrinterSession } from './printer/PrinterSession';
import { PrintQueue } from './printer/PrintQueue';
import type { ScaleReading } from './scale/reading';
import { ScaleSession } from './scale/ScaleSession';

export type PairingResult = { status: 'paired' } | { status: 'failed'; reason: DeviceFailure };

/** The connections to this phone's printer and scale. */
export class DeviceManager {
  readonly bluetoothState = new ObservableValue<BluetoothState>('unknown');
  readonly scaleReading = new ObservableValue<ScaleReading | null>(null);
  readonly connections: { printer: DeviceConnection<PrinterSession>; scale: DeviceConnection<ScaleSession> };
  readonly printQueue: PrintQueue;

  private unsubscribeFromState: Unsubscribe | null = null;

  constructor(private readonly transport: BluetoothTransport) {
    this.connections = {
      printer: new DeviceConnection(transport, (link) => new PrinterSession(link)),
      scale: new DeviceConnection(transport, (link) => new ScaleSession(link, this.scaleReading)),
    };
    this.printQueue = new PrintQueue(this.connections.printer);
  }

  /** On iOS this shows the permission prompt, so it runs only once a device is paired or Devices is opened. */
  start(): void {
    this.unsubscribeFromState ??= this.transport.onStateChange((state) => this.setBluetoothState(state));
  }

  /** Starts after the answer, so that the denied state does not show behind Android's prompt. */
  async requestAccess(): Promise<void> {
    await this.transport.requestPermission();
    this.start();
  }

  stop(): void {
    this.unsubscribeFromState?.();
    this.unsubscribeFromState = null;
    this.setBluetoothState('unknown');
  }

  /** Connects to a new device of this kind. After a failure the previous device, if any, is connected again. */
  async pairDevice(kind: DeviceKind, deviceId: string): Promise<PairingResult> {
    const connection = this.connections[kind];
    const previousDeviceId = connection.getDeviceId();
    connection.setDeviceId(deviceId);
    try {
      await connection.getSession();
      return { status: 'paired' };
    } catch (error) {
      if (connection.getDeviceId() === deviceId) {
        connection.setDeviceId(previousDeviceId);
      }
      return { status: 'failed', reason: getDeviceFailure(error, 'unreachable') };
    }
  }

  /** Connects at once if `deviceId` is paired. iOS cannot connect to a device it has forgotten until a scan sees it. */
  reconnectDevice(deviceId: string): void {
    Object.values(this.connections)
      .find((connection) => connection.getDeviceId() === deviceId)
      ?.reconnect();
  }

  private setBluetoothState(state: BluetoothState): void {
    this.bluetoothState.setValue(state);
    Object.values(this.connections).forEach((connection) => connection.setBluetoothOn(state === 'poweredOn'));
  }
}
