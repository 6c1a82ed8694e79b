import type { PrinterSession } from './PrinterSession';
import type { DeviceConnection } from '../bluetooth/DeviceConnection';
import { type DeviceFailure, getDeviceFailure } from '../bluetooth/errors';

export interface PrintJob {
  bytes: Uint8Array;
  isCompatibilityMode: boolean;
}

export type PrintJobResult = { status: 'printed' } | { status: 'failed'; reason: DeviceFailure };

/** Runs jobs one at a time in order. A failed job is never resent, because part of it may be on paper. */
export class PrintQueue {
  private lastJob: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: DeviceConnection<PrinterSession>) {}

  enqueueJob(job: PrintJob): Promise<PrintJobResult> {
    const result = this.lastJob.then(() => this.runJob(job));
    this.lastJob = result;
    return result;
  }

  private async runJob({ bytes, isCompatibilityMode }: PrintJob): Promise<PrintJobResult> {
    let session: PrinterSession | undefined;
    try {
      session = await this.connection.getSession();
      await session.assertReady();
      await session.sendJob(bytes, isCompatibilityMode);
      return { status: 'printed' };
    } catch (error) {
      const reason = getDeviceFailure(error, 'connectionLost');
      if (reason === 'connectionLost' && session && !session.isClosed) {
        // The platform still considers the link open, so a reprint would fail in the same way.
        this.connection.dropLink();
      }
      return { status: 'failed', reason };
    }
  }
}
