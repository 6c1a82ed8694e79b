import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import type { BluetoothState, BluetoothTransport } from '@/context';

import { createBluetoothTransport } from './transport';

// Only the native module is replaced, so these tests run the library's own JavaScript.
jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => {
  const { default: nativeModules } = jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules');
  const methodNames = ['addListener', 'removeListeners', 'createClient', 'state', 'startDeviceScan', 'stopDeviceScan'];
  const eventNames = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
  const BlePlx = Object.fromEntries([
    ...methodNames.map((name) => [name, jest.fn()]),
    ...eventNames.map((name) => [name, name]),
  ]);
  return { __esModule: true, default: { ...nativeModules, BlePlx } };
});

const DEVICE = { id: 'device-1', name: 'Cached', localName: 'XP-58', rssi: -50, mtu: 23, serviceUUIDs: ['18F0'] };
const SERVICE_UUID = '000018f0-0000-1000-8000-00805f9b34fb';
const CHARACTERISTIC_UUID = '00002af1-0000-1000-8000-00805f9b34fb';
const CHARACTERISTIC = {
  uuid: '2AF1',
  serviceUUID: '18F0',
  isWritableWithResponse: true,
  isWritableWithoutResponse: false,
  isNotifiable: false,
  isIndicatable: true,
};

const nativeModule = NativeModules.BlePlx;
let transport: BluetoothTransport;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(nativeModule, {
    state: jest.fn().mockResolvedValue('PoweredOn'),
    connectToDevice: jest.fn().mockResolvedValue(DEVICE),
    cancelDeviceConnection: jest.fn().mockResolvedValue(DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({ ...DEVICE, mtu: 185 }),
    servicesForDevice: jest.fn().mockResolvedValue([{ id: 1, uuid: '18F0' }]),
    characteristicsForService: jest.fn().mockResolvedValue([CHARACTERISTIC]),
    writeCharacteristicForDevice: jest.fn().mockResolvedValue(CHARACTERISTIC),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => undefined)),
  });
  transport = createBluetoothTransport();
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.restoreAllMocks();
});

async function recordStates(): Promise<BluetoothState[]> {
  const states: BluetoothState[] = [];
  transport.onStateChange((state) => states.push(state));
  await jest.advanceTimersByTimeAsync(0);
  return states;
}

async function connectDevice(onDisconnect = jest.fn()) {
  const link = await transport.connect('device-1', { timeoutMs: 8000, onDisconnect });
  return { link, characteristic: link.characteristics[0]! };
}

function simulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();
  return { check, requestMultiple };
}

describe('state', () => {
  it('reports the current state and then each change', async () => {
    const states = await recordStates();

    nativeModule.state.mockResolvedValue('PoweredOff');
    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');
    await jest.advanceTimersByTimeAsync(0);

    expect(states).toEqual(['poweredOn', 'poweredOff']);
  });

  it('is unknown when the query fails', async () => {
    nativeModule.state.mockRejectedValue(new Error('No adapter'));

    expect(await recordStates()).toEqual(['unknown']);
  });

  it('is unauthorized on Android until the permission is granted', async () => {
    const { check } = simulateAndroid(31);
    const states = await recordStates();

    check.mockResolvedValue(true);
    await transport.requestPermission();
    await jest.advanceTimersByTimeAsync(0);

    expect(states).toEqual(['unauthorized', 'poweredOn']);
  });

  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('at Android API level %i requests %j', async (apiLevel, expected) => {
    const { requestMultiple } = simulateAndroid(apiLevel);

    await transport.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith(expected);
  });
});

describe('scan', () => {
  it('reports the advertised name and full UUIDs', () => {
    const onAdvertisement = jest.fn();
    transport.startScan(onAdvertisement, jest.fn());

    DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);

    expect(onAdvertisement).toHaveBeenCalledWith({
      id: 'device-1',
      name: 'XP-58',
      rssi: -50,
      serviceUuids: [SERVICE_UUID],
    });
  });

  it.each([
    [601, 'locationOff'],
    [600, 'scanFailed'],
  ])('reports error %i as %s', (errorCode, expected) => {
    const onFailure = jest.fn();
    transport.startScan(jest.fn(), onFailure);

    DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);

    expect(onFailure).toHaveBeenCalledWith(expected);
  });
});

describe('link', () => {
  it('has the negotiated MTU and the discovered characteristics', async () => {
    const { link } = await connectDevice();

    expect(link).toMatchObject({
      mtu: 185,
      characteristics: [
        { serviceUuid: SERVICE_UUID, uuid: CHARACTERISTIC_UUID, canWriteWithResponse: true, canNotify: true },
      ],
    });
  });

  it.each([true, false])('writes Base64 with withResponse %s', async (withResponse) => {
    const { link, characteristic } = await connectDevice();

    await link.write(characteristic, Uint8Array.of(0x1b, 0x40), { withResponse });

    expect(nativeModule.writeCharacteristicForDevice).toHaveBeenCalledWith(
      ...['device-1', SERVICE_UUID, CHARACTERISTIC_UUID, 'G0A=', withResponse, expect.any(String)]
    );
  });

  it.each([
    ['decodes a notification', '5Aw=', [[Uint8Array.of(0xe4, 0x0c)]]],
    ['skips a notification without a value', null, []],
  ])('%s', async (_behavior, value, expectedCalls) => {
    const { link, characteristic } = await connectDevice();
    const listener = jest.fn();
    link.subscribe(characteristic, listener);
    const transactionId = nativeModule.monitorCharacteristicForDevice.mock.calls[0][3];

    DeviceEventEmitter.emit('ReadEvent', [null, { ...CHARACTERISTIC, value }, transactionId]);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  it('reports a disconnection once', async () => {
    const onDisconnect = jest.fn();
    await connectDevice(onDisconnect);

    DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
    DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('does not cancel the connection through a link that has closed', async () => {
    const { link } = await connectDevice();
    DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

    await link.disconnect();

    expect(nativeModule.cancelDeviceConnection).not.toHaveBeenCalled();
  });

  it('disconnects when discovery fails', async () => {
    nativeModule.servicesForDevice.mockRejectedValue(new Error(JSON.stringify({ errorCode: 300 })));

    await expect(connectDevice()).rejects.toMatchObject({ errorCode: 300 });
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith('device-1');
  });
});
