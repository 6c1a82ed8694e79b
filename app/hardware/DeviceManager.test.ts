import { DeviceManager } from './DeviceManager';
import { FakeBluetooth } from '../../dev/bluetooth';
import { parseHex } from '../../dev/bluetooth/bytes';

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

function buildJobBytes(byteCount: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_value, index) => [0x1b, 0x40][index] ?? 0x20 + (index % 90));
}

function printBytes(byteCount: number, isCompatibilityMode = false) {
  return manager.printQueue.enqueueJob({ bytes: buildJobBytes(byteCount), isCompatibilityMode });
}

const pairPrinter = () => manager.pairDevice('printer', 'fake-printer');
const pairScale = () => manager.pairDevice('scale', 'fake-scale');
const getPrinterStatus = () => manager.connections.printer.status.getValue();
const getWriteSizes = () => bluetooth.printer.writes.map((write) => write.length);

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

  it('shares one connection attempt with a print job', async () => {
    const connect = jest.spyOn(bluetooth, 'connect');

    await Promise.all([pairPrinter(), printBytes(40)]);

    expect(connect).toHaveBeenCalledTimes(1);
  });
});

describe('printing', () => {
  it('sends 2,000 bytes at MTU 23 as ordered 20-byte writes', async () => {
    await pairPrinter();

    expect(await printBytes(2000)).toEqual({ status: 'printed' });
    expect(getWriteSizes()).toEqual(Array(100).fill(20));
    expect(bluetooth.printer.jobs).toEqual([Array.from(buildJobBytes(2000))]);
  });

  it('fails without resending when the link drops halfway through 2,000 bytes', async () => {
    await pairPrinter();
    bluetooth.printer.setFault('dropsLink');
    bluetooth.printer.dropAfterByteCount = 1000;

    const result = await printBytes(2000);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(result).toEqual({ status: 'failed', reason: 'connectionLost' });
    expect(bluetooth.printer.jobs).toEqual([Array.from(buildJobBytes(1000))]);
  });

  it.each([
    [null, [20, 20, 20, 20, 20, 10]],
    [53, [50, 50, 10]],
    [517, [100, 10]],
  ])('splits 110 bytes at MTU %s into %j', async (mtu, expected) => {
    bluetooth.printer.mtu = mtu;
    await pairPrinter();

    await printBytes(110);

    expect(getWriteSizes()).toEqual(expected);
  });

  it('sends 20 bytes every 50 ms in compatibility mode', async () => {
    bluetooth.printer.mtu = 517;
    await pairPrinter();

    void printBytes(200, true);
    await jest.advanceTimersByTimeAsync(100);

    expect(getWriteSizes()).toEqual([20, 20, 20]);
  });

  it('pauses 20 ms between writes without response', async () => {
    bluetooth.printer.characteristics.forEach((characteristic) => (characteristic.canWriteWithResponse = false));
    await pairPrinter();

    void printBytes(200);
    await jest.advanceTimersByTimeAsync(20);

    expect(getWriteSizes()).toEqual([20, 20]);
  });

  it('does not interleave concurrent jobs', async () => {
    await pairPrinter();

    await Promise.all([printBytes(100), printBytes(60)]);

    expect(bluetooth.printer.jobs.map((job) => job.length)).toEqual([100, 60]);
  });

  it.each(['paperOut', 'coverOpen'] as const)('sends nothing to a printer that reports %s', async (fault) => {
    await pairPrinter();
    bluetooth.printer.setFault(fault);

    expect(await printBytes(100)).toEqual({ status: 'failed', reason: fault });
    expect(bluetooth.printer.jobs).toEqual([]);
  });

  it('prints after 500 ms without a status reply', async () => {
    await pairPrinter();
    bluetooth.printer.setFault('noStatusReply');

    const result = printBytes(100);
    await jest.advanceTimersByTimeAsync(500);

    expect(await result).toEqual({ status: 'printed' });
  });

  it('connects for a job without waiting for the backoff', async () => {
    await pairPrinter();
    bluetooth.printer.dropLink();

    expect(await printBytes(100)).toEqual({ status: 'printed' });
  });

  it('reports that Bluetooth is off', async () => {
    await pairPrinter();
    bluetooth.setState('poweredOff');

    expect(await printBytes(100)).toEqual({ status: 'failed', reason: 'bluetoothUnavailable' });
  });

  it('fails and closes the link when a write never completes', async () => {
    const connect = bluetooth.connect.bind(bluetooth);
    jest.spyOn(bluetooth, 'connect').mockImplementation(async (...parameters) => ({
      ...(await connect(...parameters)),
      write: () => new Promise(() => undefined),
    }));
    await pairPrinter();

    const result = printBytes(100);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toEqual({ status: 'failed', reason: 'connectionLost' });
    expect(bluetooth.printer.isConnected).toBe(false);
  });
});

describe('weighing', () => {
  it('discards a reading after 2 s without a frame', async () => {
    await pairScale();
    bluetooth.scale.setWeight(456);
    bluetooth.scale.setWeight(456, 'silent');

    jest.advanceTimersByTime(1999);
    expect(manager.scaleReading.getValue()).toEqual({ status: 'stable', weightGrams: 456 });
    jest.advanceTimersByTime(1);
    expect(manager.scaleReading.getValue()).toBeNull();
  });

  it('discards the reading when the link drops', async () => {
    await pairScale();
    bluetooth.scale.setWeight(456);

    bluetooth.scale.dropLink();

    expect(manager.scaleReading.getValue()).toBeNull();
  });

  it('does not join the parts of a frame across a reconnection', async () => {
    await pairScale();
    bluetooth.scale.setWeight(0, 'silent');
    bluetooth.scale.sendBytes(parseHex('53 54 2C 47 53 2C 2B 20 20 39'));

    bluetooth.scale.dropLink();
    await jest.advanceTimersByTimeAsync(1000);
    bluetooth.scale.sendBytes(parseHex('2E 34 35 36 6B 67 0D 0A'));

    expect(manager.scaleReading.getValue()).toBeNull();
  });

  it('notifies once while the scale repeats one weight', async () => {
    await pairScale();
    const listener = jest.fn();
    manager.scaleReading.subscribe(listener);

    jest.advanceTimersByTime(10_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps polling a family D scale that sends only on request', async () => {
    await pairScale();
    bluetooth.scale.setWeight(0, 'silent');
    const replies: Record<number, string> = { 0x05: '06', 0x11: '01 02 53 20 30 30 2E 34 38 38 6B 67 65 03 04' };
    const receiveBytes = jest
      .spyOn(bluetooth.scale, 'receiveBytes')
      .mockImplementation(([request = 0]) => bluetooth.scale.sendBytes(parseHex(replies[request] ?? '15')));

    await jest.advanceTimersByTimeAsync(1000);

    expect(receiveBytes.mock.calls.map(([bytes]) => bytes[0])).toEqual([0x05, 0x11, 0x05, 0x11]);
    expect(manager.scaleReading.getValue()).toEqual({ status: 'stable', weightGrams: 488 });
  });
});
