import type { BluetoothLink } from '@/context';

import { DeviceError } from '../bluetooth/errors';
import { findPrinterChannels, type PrinterChannels } from '../bluetooth/profiles';

const ATT_HEADER_BYTES = 3;
const MIN_CHUNK_BYTES = 20;
// Some printers report a large MTU and then fail writes of that size.
const MAX_CHUNK_BYTES = 100;
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20;
const COMPATIBILITY_WRITE_DELAY_MS = 50;
const WRITE_TIMEOUT_MS = 5000;

const STATUS_TIMEOUT_MS = 500;
const PAPER_STATUS_REQUEST = Uint8Array.of(0x10, 0x04, 0x04);
const OFFLINE_CAUSE_REQUEST = Uint8Array.of(0x10, 0x04, 0x02);
const STATUS_FIXED_MASK = 0x93;
const STATUS_FIXED_BITS = 0x12;
const PAPER_OUT_BITS = 0x60;
const OFFLINE_CAUSES = [
  { bit: 0x04, reason: 'coverOpen' },
  { bit: 0x20, reason: 'paperOut' },
  { bit: 0x40, reason: 'printerError' },
] as const;

/** Resolves to null if `promise` does not settle within `timeoutMs`. */
async function awaitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Sends status requests and job bytes over one link. The caller runs one job at a time. */
export class PrinterSession {
  private readonly channels: PrinterChannels;
  private resolveStatus: ((statusByte: number) => void) | null = null;
  isClosed = false;

  constructor(private readonly link: BluetoothLink) {
    const channels = findPrinterChannels(link.characteristics);
    if (!channels) {
      throw new DeviceError('unsupportedDevice', 'The device has no known ESC/POS service');
    }
    this.channels = channels;
    if (channels.status) {
      link.subscribe(channels.status, (bytes) => this.receiveStatus(bytes));
    }
  }

  close(): void {
    this.isClosed = true;
  }

  /** Throws a DeviceError if the printer reports a fault. Many printers never reply, which counts as ready. */
  async assertReady(): Promise<void> {
    const paperStatus = await this.requestStatus(PAPER_STATUS_REQUEST);
    if (paperStatus === null) {
      return;
    }
    if (paperStatus & PAPER_OUT_BITS) {
      throw new DeviceError('paperOut', `Paper status is 0x${paperStatus.toString(16)}`);
    }
    const offlineStatus = (await this.requestStatus(OFFLINE_CAUSE_REQUEST)) ?? 0;
    const cause = OFFLINE_CAUSES.find(({ bit }) => offlineStatus & bit);
    if (cause) {
      throw new DeviceError(cause.reason, `Offline status is 0x${offlineStatus.toString(16)}`);
    }
  }

  async sendJob(bytes: Uint8Array, isCompatibilityMode: boolean): Promise<void> {
    const payloadBytes = Math.min((this.link.mtu ?? 0) - ATT_HEADER_BYTES, MAX_CHUNK_BYTES);
    const chunkBytes = isCompatibilityMode ? MIN_CHUNK_BYTES : Math.max(payloadBytes, MIN_CHUNK_BYTES);
    const defaultDelayMs = this.channels.output.canWriteWithResponse ? 0 : UNACKNOWLEDGED_WRITE_DELAY_MS;
    const delayMs = isCompatibilityMode ? COMPATIBILITY_WRITE_DELAY_MS : defaultDelayMs;
    for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
      await this.writeChunk(bytes.slice(offset, offset + chunkBytes));
      if (delayMs > 0) {
        await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
      }
    }
  }

  private async writeChunk(chunk: Uint8Array): Promise<void> {
    // The platform addresses writes by device, so after a reconnection they would continue the job with a gap.
    if (this.isClosed) {
      throw new DeviceError('connectionLost', 'The link closed during the job');
    }
    const { output } = this.channels;
    const write = this.link.write(output, chunk, { withResponse: output.canWriteWithResponse });
    if ((await awaitWithTimeout(write, WRITE_TIMEOUT_MS)) === null) {
      throw new DeviceError('connectionLost', `A write did not complete within ${WRITE_TIMEOUT_MS} ms`);
    }
  }

  private async requestStatus(request: Uint8Array): Promise<number | null> {
    if (!this.channels.status) {
      return null;
    }
    const reply = new Promise<number>((resolve) => {
      this.resolveStatus = resolve;
    });
    await this.writeChunk(request);
    return awaitWithTimeout(reply, STATUS_TIMEOUT_MS);
  }

  private receiveStatus(bytes: Uint8Array): void {
    const [statusByte = 0] = bytes;
    // Some printers also send longer flow control messages on this characteristic.
    if (bytes.length === 1 && (statusByte & STATUS_FIXED_MASK) === STATUS_FIXED_BITS) {
      this.resolveStatus?.(statusByte);
    }
  }
}
