import type { Advertisement, GattCharacteristic } from '@/context/bluetooth';
import { expandUuid } from '@/hardware/bluetooth/uuid';

import { encodeAscii } from './bytes';
import { FakePeripheral, type FakePeripheralSession } from './FakePeripheral';

export type FakeScaleStatus = 'stable' | 'unstable' | 'overload' | 'silent';

const FRAME_INTERVAL_MS = 500;
// Not a divisor of the 18-byte frame, so each frame arrives in two notifications.
const NOTIFICATION_SIZE_BYTES = 11;
const STATUS_CODES = { stable: 'ST', unstable: 'US', overload: 'OL' };

/** A scale behind an HM-10 serial bridge that sends family A frames continuously. */
export class FakeScale extends FakePeripheral {
  readonly advertisement: Advertisement = {
    id: 'fake-scale',
    name: 'BT-Scale',
    rssi: -66,
    serviceUuids: [expandUuid('ffe0')],
  };
  readonly characteristics: GattCharacteristic[] = [
    {
      serviceUuid: expandUuid('ffe0'),
      uuid: expandUuid('ffe1'),
      canWriteWithResponse: false,
      canWriteWithoutResponse: true,
      canNotify: true,
    },
  ];

  weightGrams = 456;
  status: FakeScaleStatus = 'stable';

  setWeight(weightGrams: number, status: FakeScaleStatus = 'stable'): void {
    this.weightGrams = weightGrams;
    this.status = status;
    this.sendFrame();
    this.emitChange();
  }

  openSession(session: FakePeripheralSession): void {
    const timer = setInterval(() => this.sendFrame(), FRAME_INTERVAL_MS);
    super.openSession({
      notify: session.notify,
      close: () => {
        clearInterval(timer);
        session.close();
      },
    });
  }

  receiveBytes(_bytes: Uint8Array): void {
    // A scale in continuous mode ignores poll requests.
  }

  private sendFrame(): void {
    if (this.status === 'silent') {
      return;
    }
    const sign = this.weightGrams < 0 ? '-' : '+';
    const kilograms = (Math.abs(this.weightGrams) / 1000).toFixed(3).padStart(7);
    this.sendBytes(encodeAscii(`${STATUS_CODES[this.status]},GS,${sign}${kilograms}kg\r\n`));
  }

  sendBytes(bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length; offset += NOTIFICATION_SIZE_BYTES) {
      this.session?.notify(bytes.slice(offset, offset + NOTIFICATION_SIZE_BYTES));
    }
  }
}
