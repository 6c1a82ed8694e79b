import { FakeBluetooth } from '../../../dev/bluetooth';
import { DeviceManager } from '../DeviceManager';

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
const getWriteSizes = () => bluetooth.printer.writes.map((write) => write.length);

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

  it('shares one connection attempt with a print job', async () => {
    const connect = jest.spyOn(bluetooth, 'connect');

    await Promise.all([pairPrinter(), printBytes(40)]);

    expect(connect).toHaveBeenCalledTimes(1);
  });
});
