import { Buffer } from 'buffer';

import { type BleManager, type Characteristic, type Device, fullUUID } from 'react-native-ble-plx';

import type { BluetoothLink, ConnectOptions, GattCharacteristic } from '@/context';

// Only Android uses this value. iOS negotiates the MTU itself.
const REQUESTED_MTU = 185;

function convertCharacteristic(characteristic: Characteristic): GattCharacteristic {
  return {
    serviceUuid: fullUUID(characteristic.serviceUUID),
    uuid: fullUUID(characteristic.uuid),
    canWriteWithResponse: characteristic.isWritableWithResponse,
    canWriteWithoutResponse: characteristic.isWritableWithoutResponse,
    canNotify: characteristic.isNotifiable || characteristic.isIndicatable,
  };
}

function createLink(device: Device, characteristics: Characteristic[], disconnect: () => Promise<void>): BluetoothLink {
  return {
    mtu: device.mtu,
    characteristics: characteristics.map(convertCharacteristic),
    async write({ serviceUuid, uuid }, bytes, { withResponse }) {
      const value = Buffer.from(bytes).toString('base64');
      await (withResponse
        ? device.writeCharacteristicWithResponseForService(serviceUuid, uuid, value)
        : device.writeCharacteristicWithoutResponseForService(serviceUuid, uuid, value));
    },
    subscribe({ serviceUuid, uuid }, listener) {
      // When the link closes, the library reports an error here and removes the subscription itself.
      device.monitorCharacteristicForService(serviceUuid, uuid, (_error, characteristic) => {
        if (characteristic?.value) {
          listener(Uint8Array.from(Buffer.from(characteristic.value, 'base64')));
        }
      });
    },
    disconnect,
  };
}

export async function openLink(manager: BleManager, deviceId: string, options: ConnectOptions): Promise<BluetoothLink> {
  const device = await manager.connectToDevice(deviceId, { timeout: options.timeoutMs, requestMTU: REQUESTED_MTU });
  let isOpen = true;
  const subscription = device.onDisconnected(() => {
    isOpen = false;
    subscription.remove();
    options.onDisconnect();
  });
  // Cancellation is addressed by device, so on a closed link it would close that link's successor.
  const disconnect = async () => {
    if (isOpen) {
      // It rejects only if the link has closed in the meantime.
      await device.cancelConnection().catch(() => undefined);
    }
  };
  try {
    const discoveredDevice = await device.discoverAllServicesAndCharacteristics();
    const services = await discoveredDevice.services();
    const characteristics = await Promise.all(services.map((service) => service.characteristics()));
    return createLink(discoveredDevice, characteristics.flat(), disconnect);
  } catch (error) {
    await disconnect();
    throw error;
  }
}
