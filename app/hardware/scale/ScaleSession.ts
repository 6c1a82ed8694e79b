import type { BluetoothLink } from '@/context';

import type { ScaleReading } from './reading';
import { DATA_BITS_MASK, ScaleFrameParser } from './ScaleFrameParser';
import { DeviceError } from '../bluetooth/errors';
import type { ObservableValue } from '../bluetooth/ObservableValue';
import { findScaleChannels, type ScaleChannels } from '../bluetooth/profiles';

const MAX_READING_AGE_MS = 2000;
const POLL_INTERVAL_MS = 500;

// A polled family D scale answers ENQ with ACK, and the following DC1 with one frame.
const ENQ = 0x05;
const ACK = 0x06;
const DC1 = 0x11;

function isSameReading(first: ScaleReading | null, second: ScaleReading): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Publishes the readings of one link. `reading` becomes null when the last frame is too old or the link closes. */
export class ScaleSession {
  private readonly channels: ScaleChannels;
  private readonly parser = new ScaleFrameParser();
  private readonly pollTimer: ReturnType<typeof setInterval>;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;
  private isAwaitingAck = false;
  private isPolledScale = false;
  private isClosed = false;

  constructor(private readonly link: BluetoothLink, private readonly reading: ObservableValue<ScaleReading | null>) {
    const channels = findScaleChannels(link.characteristics);
    if (!channels) {
      throw new DeviceError('unsupportedDevice', 'The device has no known serial bridge service');
    }
    this.channels = channels;
    this.pollTimer = setInterval(() => this.pollScale(), POLL_INTERVAL_MS);
    link.subscribe(channels.input, (bytes) => this.receiveBytes(bytes));
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.pollTimer);
    clearTimeout(this.expiryTimer);
    this.reading.setValue(null);
  }

  private receiveBytes(bytes: Uint8Array): void {
    if (this.isClosed) {
      return;
    }
    if (this.isAwaitingAck && bytes.some((byte) => (byte & DATA_BITS_MASK) === ACK)) {
      this.isAwaitingAck = false;
      this.isPolledScale = true;
      this.sendByte(DC1);
    }
    const latestReading = this.parser.pushBytes(bytes).pop();
    if (latestReading) {
      this.publishReading(latestReading);
    }
  }

  private publishReading(reading: ScaleReading): void {
    clearTimeout(this.expiryTimer);
    this.expiryTimer = setTimeout(() => this.reading.setValue(null), MAX_READING_AGE_MS);
    // A scale repeats an unchanged frame several times a second, which must not render the screen each time.
    if (!isSameReading(this.reading.getValue(), reading)) {
      this.reading.setValue(reading);
    }
  }

  private pollScale(): void {
    if (this.isPolledScale || this.reading.getValue() === null) {
      this.isAwaitingAck = true;
      this.sendByte(ENQ);
    }
  }

  private sendByte(byte: number): void {
    const { poll } = this.channels;
    if (poll) {
      // The next poll repeats a failed write, and a closed link is reported through `onDisconnect`.
      this.link.write(poll, Uint8Array.of(byte), { withResponse: poll.canWriteWithResponse }).catch(() => undefined);
    }
  }
}
