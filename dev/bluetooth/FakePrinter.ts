import type { Advertisement, GattCharacteristic } from '@/context/bluetooth';
import { expandUuid } from '@/hardware/bluetooth/uuid';

import { FakePeripheral } from './FakePeripheral';
import { getPrintedText } from './parseEscPos';

/** `dropsLink` closes the link partway through each job. `noStatusReply` prints, but ignores status requests. */
export type FakePrinterFault = 'none' | 'paperOut' | 'coverOpen' | 'dropsLink' | 'noStatusReply';

const STATUS_REQUEST_PREFIX = [0x10, 0x04];
const INITIALIZE_COMMAND = [0x1b, 0x40];
const OFFLINE_CAUSE_REQUEST = 0x02;
const STATUS_FIXED_BITS = 0x12;

function startsWith(bytes: Uint8Array, prefix: number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** An ESC/POS printer with the `18f0` profile. It stores the bytes of each job. */
export class FakePrinter extends FakePeripheral {
  readonly advertisement: Advertisement = {
    id: 'fake-printer',
    name: 'XP-58',
    rssi: -52,
    serviceUuids: [expandUuid('18f0')],
  };
  readonly characteristics: GattCharacteristic[] = [
    {
      serviceUuid: expandUuid('18f0'),
      uuid: expandUuid('2af1'),
      canWriteWithResponse: true,
      canWriteWithoutResponse: true,
      canNotify: false,
    },
    {
      serviceUuid: expandUuid('18f0'),
      uuid: expandUuid('2af0'),
      canWriteWithResponse: false,
      canWriteWithoutResponse: false,
      canNotify: true,
    },
  ];

  fault: FakePrinterFault = 'none';
  /** The number of bytes of a job after which the `dropsLink` fault closes the link. */
  dropAfterByteCount = 200;
  /** Each write in order of arrival, except status requests. */
  readonly writes: Uint8Array[] = [];
  /** The received bytes of each job, oldest first. A job starts at the initialize command. */
  readonly jobs: number[][] = [];

  setFault(fault: FakePrinterFault): void {
    this.fault = fault;
    this.emitChange();
  }

  getPrintedTexts(): string[] {
    return this.jobs.map(getPrintedText);
  }

  clearJobs(): void {
    this.writes.length = 0;
    this.jobs.length = 0;
    this.emitChange();
  }

  receiveBytes(bytes: Uint8Array): void {
    if (bytes.length === 3 && startsWith(bytes, STATUS_REQUEST_PREFIX)) {
      this.sendStatus(bytes[2] === OFFLINE_CAUSE_REQUEST);
      return;
    }
    let job = this.jobs[this.jobs.length - 1];
    if (!job || startsWith(bytes, INITIALIZE_COMMAND)) {
      job = [];
      this.jobs.push(job);
    }
    if (this.fault === 'dropsLink' && job.length >= this.dropAfterByteCount) {
      this.dropLink();
      throw new Error(`Link closed after ${job.length} bytes`);
    }
    this.writes.push(bytes);
    job.push(...bytes);
    this.emitChange();
  }

  private sendStatus(isOfflineCause: boolean): void {
    if (this.fault === 'noStatusReply') {
      return;
    }
    const faultBits: Partial<Record<FakePrinterFault, number>> = isOfflineCause
      ? { coverOpen: 0x04, paperOut: 0x20 }
      : { paperOut: 0x60 };
    this.session?.notify(Uint8Array.of(STATUS_FIXED_BITS + (faultBits[this.fault] ?? 0)));
  }
}
