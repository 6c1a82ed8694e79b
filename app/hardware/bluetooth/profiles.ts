import type { Advertisement, GattCharacteristic } from '@/context';

import { expandUuid } from './uuid';

export const DEVICE_KINDS = ['printer', 'scale'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export interface PrinterChannels {
  output: GattCharacteristic;
  status: GattCharacteristic | undefined;
}

export interface ScaleChannels {
  input: GattCharacteristic;
  poll: GattCharacteristic | undefined;
}

const GENERIC_PRINTER_SERVICE = expandUuid('18f0');
const BITMAP_PRINTER_SERVICE = expandUuid('ae30');

// In order of preference. There is no fallback to the first writable characteristic, which can be the device's name.
const PRINTER_PROFILES = [
  { serviceUuid: GENERIC_PRINTER_SERVICE, writeUuid: expandUuid('2af1') },
  { serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455', writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3' },
  { serviceUuid: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', writeUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f' },
  { serviceUuid: expandUuid('ff00'), writeUuid: expandUuid('ff02') },
  { serviceUuid: expandUuid('fff0'), writeUuid: expandUuid('fff2') },
  { serviceUuid: expandUuid('ffe0'), writeUuid: expandUuid('ffe1') },
];

// Nordic UART, HM-10 and JDY, FFF0 modules. Vendors swap their characteristics, so these are selected by property.
const SERIAL_BRIDGE_SERVICES = ['6e400001-b5a3-f393-e0a9-e50e24dcca9e', expandUuid('ffe0'), expandUuid('fff0')];

const PRINTER_NAME_PATTERN = /print|打印|^(xp|gp|pos|mpt|mht|tm)-/i;
const SCALE_NAME_PATTERN = /scale|秤|aclas/i;

function isWritable(characteristic: GattCharacteristic): boolean {
  return characteristic.canWriteWithResponse || characteristic.canWriteWithoutResponse;
}

function filterByService(characteristics: GattCharacteristic[], serviceUuid: string): GattCharacteristic[] {
  return characteristics.filter((characteristic) => characteristic.serviceUuid === serviceUuid);
}

export function findPrinterChannels(characteristics: GattCharacteristic[]): PrinterChannels | null {
  // These printers take only bitmaps, even when they expose a second, generic service.
  if (filterByService(characteristics, BITMAP_PRINTER_SERVICE).length > 0) {
    return null;
  }
  for (const { serviceUuid, writeUuid } of PRINTER_PROFILES) {
    const candidates = filterByService(characteristics, serviceUuid);
    const output = candidates.find((candidate) => candidate.uuid === writeUuid && isWritable(candidate));
    if (output) {
      return { output, status: candidates.find((candidate) => candidate.canNotify) };
    }
  }
  return null;
}

export function findScaleChannels(characteristics: GattCharacteristic[]): ScaleChannels | null {
  for (const serviceUuid of SERIAL_BRIDGE_SERVICES) {
    const candidates = filterByService(characteristics, serviceUuid);
    const input = candidates.find((candidate) => candidate.canNotify);
    if (input) {
      return { input, poll: candidates.find(isWritable) };
    }
  }
  return null;
}

/** Returns null when the advertisement does not tell, since printers and scales use the same serial bridges. */
export function inferDeviceKind({ name, serviceUuids }: Advertisement): DeviceKind | null {
  if (serviceUuids.includes(GENERIC_PRINTER_SERVICE) || PRINTER_NAME_PATTERN.test(name ?? '')) {
    return 'printer';
  }
  return SCALE_NAME_PATTERN.test(name ?? '') ? 'scale' : null;
}
