import type { BluetoothLink, BluetoothTransport } from '@/context';

import { DeviceError, getDeviceFailure } from './errors';
import { ObservableValue } from './ObservableValue';

export type ConnectionStatus = 'unpaired' | 'connecting' | 'connected' | 'disconnected';

/** The protocol state of one link. */
export interface DeviceSession {
  close(): void;
}

const CONNECT_TIMEOUT_MS = 8000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Keeps one device connected, and reconnects with exponential backoff while Bluetooth is on. */
export class DeviceConnection<Session extends DeviceSession> {
  readonly status = new ObservableValue<ConnectionStatus>('unpaired');

  private deviceId: string | null = null;
  private isBluetoothOn = false;
  private current: { link: BluetoothLink; session: Session } | null = null;
  /** Shared by all callers, because on Android a second connect closes the first link. */
  private attempt: Promise<Session> | null = null;
  /** Incremented by each reset, so that the callbacks of an earlier link have no effect. */
  private generation = 0;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** `createSession` throws a DeviceError if the device lacks the characteristics that it needs. */
  constructor(
    private readonly transport: BluetoothTransport,
    private readonly createSession: (link: BluetoothLink) => Session
  ) {}

  getDeviceId(): string | null {
    return this.deviceId;
  }

  setDeviceId(deviceId: string | null): void {
    if (deviceId !== this.deviceId) {
      this.deviceId = deviceId;
      this.resetAndConnect();
    }
  }

  setBluetoothOn(isBluetoothOn: boolean): void {
    if (isBluetoothOn !== this.isBluetoothOn) {
      this.isBluetoothOn = isBluetoothOn;
      this.resetAndConnect();
    }
  }

  /** Returns the open session, connecting first if necessary. Rejects with a DeviceError. */
  async getSession(): Promise<Session> {
    if (this.current) {
      return this.current.session;
    }
    if (this.deviceId === null || !this.isBluetoothOn) {
      throw new DeviceError('bluetoothUnavailable', `deviceId=${this.deviceId}, isBluetoothOn=${this.isBluetoothOn}`);
    }
    if (!this.attempt) {
      clearTimeout(this.retryTimer);
      this.attempt = this.openSession(this.deviceId);
    }
    return this.attempt;
  }

  /** Connects without waiting for the backoff. Unlike the automatic attempts, this one shows as `connecting`. */
  reconnect(): void {
    if (this.deviceId !== null && this.isBluetoothOn && !this.current) {
      this.status.setValue('connecting');
      this.startAttempt();
    }
  }

  /** Closes the link and schedules the next attempt. */
  dropLink(): void {
    this.reset();
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => this.startAttempt(), delayMs);
  }

  private startAttempt(): void {
    // A failure shows in `status` and schedules the next attempt.
    this.getSession().catch(() => undefined);
  }

  private resetAndConnect(): void {
    this.reset();
    this.retryCount = 0;
    this.reconnect();
  }

  private reset(): void {
    this.generation += 1;
    clearTimeout(this.retryTimer);
    if (this.current) {
      this.current.session.close();
      void this.current.link.disconnect();
    }
    this.current = null;
    this.attempt = null;
    this.status.setValue(this.deviceId === null ? 'unpaired' : 'disconnected');
  }

  private async openSession(deviceId: string): Promise<Session> {
    const generation = this.generation;
    const handleLoss = () => {
      if (generation === this.generation) {
        this.dropLink();
      }
    };
    let link: BluetoothLink | undefined;
    try {
      link = await this.transport.connect(deviceId, { timeoutMs: CONNECT_TIMEOUT_MS, onDisconnect: handleLoss });
      if (generation !== this.generation) {
        throw new Error('The attempt was superseded');
      }
      const session = this.createSession(link);
      this.current = { link, session };
      this.retryCount = 0;
      this.status.setValue('connected');
      return session;
    } catch (error) {
      handleLoss();
      void link?.disconnect();
      throw new DeviceError(getDeviceFailure(error, 'unreachable'), `Cannot connect to ${deviceId}: ${String(error)}`);
    }
  }
}
