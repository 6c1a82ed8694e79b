import type { GattCharacteristic } from '@/context';

import { findPrinterChannels, findScaleChannels, inferDeviceKind } from './profiles';
import { expandUuid } from './uuid';

function buildCharacteristic(service: string, uuid: string, property: 'write' | 'notify'): GattCharacteristic {
  return {
    serviceUuid: expandUuid(service),
    uuid: expandUuid(uuid),
    canWriteWithResponse: property === 'write',
    canWriteWithoutResponse: false,
    canNotify: property === 'notify',
  };
}

describe('findPrinterChannels', () => {
  it('prefers the printer service to a serial bridge', () => {
    const output = buildCharacteristic('18f0', '2af1', 'write');
    const status = buildCharacteristic('18f0', '2af0', 'notify');

    expect(findPrinterChannels([buildCharacteristic('ffe0', 'ffe1', 'write'), status, output])).toEqual({
      output,
      status,
    });
  });

  it('never selects a writable device name', () => {
    expect(findPrinterChannels([buildCharacteristic('1800', '2a00', 'write')])).toBeNull();
  });

  it('refuses a bitmap-only printer', () => {
    const characteristics = [
      buildCharacteristic('ae30', 'ae01', 'write'),
      buildCharacteristic('ff00', 'ff02', 'write'),
    ];

    expect(findPrinterChannels(characteristics)).toBeNull();
  });
});

describe('findScaleChannels', () => {
  it('selects characteristics by property when a bridge swaps them', () => {
    const poll = buildCharacteristic('fff0', 'fff1', 'write');
    const input = buildCharacteristic('fff0', 'fff2', 'notify');

    expect(findScaleChannels([poll, input])).toEqual({ input, poll });
  });

  it('refuses the Bluetooth SIG weight service, which has no stable flag', () => {
    expect(findScaleChannels([buildCharacteristic('181d', '2a9d', 'notify')])).toBeNull();
  });
});

describe('inferDeviceKind', () => {
  it.each([
    ['Printer001', 'fee7', 'printer'],
    ['GP-5890', 'ffe0', 'printer'],
    ['A12', '18f0', 'printer'],
    ['BT-Scale', 'ffe0', 'scale'],
    ['JDY-25M', 'ffe0', null],
  ])('maps %s with service %s to %s', (name, service, expected) => {
    expect(inferDeviceKind({ id: 'id', name, rssi: -60, serviceUuids: [expandUuid(service)] })).toBe(expected);
  });
});
