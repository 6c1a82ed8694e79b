import { DeviceManager } from './DeviceManager';
import { FakeBluetooth } from '../../dev/bluetooth';

let bluetooth: FakeBluetooth;
let manager: DeviceManager;

beforeEach(() => {
  jest.useFakeTimers();
  bluetooth = new FakeBluetooth();
  manager = new DeviceManager(bluetooth);
  manager.start();
});

afterEach(() => {
  manager.stop();
  jest.useRealTimers();
});

const pairPrinter = () => manager.pairDevice('printer', 'fake-printer');
const getPrinterStatus = () => manager.connections.printer.status.getValue();

describe('pairing', () => {
  it('connects to a printer', async () => {
    expect(await pairPrinter()).toEqual({ status: 'paired' });
    expect(getPrinterStatus()).toBe('connected');
  });

  it('refuses and disconnects a device of another kind', async () => {
    const result = await manager.pairDevice('scale', 'fake-printer');

    expect(result).toEqual({ status: 'failed', reason: 'unsupportedDevice' });
    expect(bluetooth.printer.isConnected).toBe(false);
  });

  it('returns to the previous printer when the new one is unreachable', async () => {
    await pairPrinter();

    const result = await manager.pairDevice('printer', 'absent-printer');
    await jest.advanceTimersByTimeAsync(0);

    expect(result).toEqual({ status: 'failed', reason: 'unreachable' });
    expect(bluetooth.printer.isConnected).toBe(true);
  });

  it('closes a link that opens after the device was forgotten', async () => {
    manager.connections.printer.setDeviceId('fake-printer');

    manager.connections.printer.setDeviceId(null);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getPrinterStatus()).toBe('unpaired');
    expect(bluetooth.printer.isConnected).toBe(false);
  });
});

describe('reconnection', () => {
  it('doubles the delay between attempts up to 30 s', async () => {
    await pairPrinter();
    const startMs = Date.now();
    const attemptSeconds: number[] = [];
    jest.spyOn(bluetooth, 'connect').mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      throw new Error('Out of range');
    });

    bluetooth.printer.dropLink();
    await jest.advanceTimersByTimeAsync(100_000);

    expect(attemptSeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
  });

  it('makes no attempt while Bluetooth is off', async () => {
    await pairPrinter();
    const connect = jest.spyOn(bluetooth, 'connect');

    bluetooth.setState('poweredOff');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(connect).not.toHaveBeenCalled();
  });

  it('connects as soon as Bluetooth is on again', async () => {
    await pairPrinter();
    bluetooth.setState('poweredOff');

    bluetooth.setState('poweredOn');
    await jest.advanceTimersByTimeAsync(0);

    expect(getPrinterStatus()).toBe('connected');
  });
});
