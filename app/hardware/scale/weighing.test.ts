import { FakeBluetooth } from '../../../dev/bluetooth';
import { parseHex } from '../../../dev/bluetooth/bytes';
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

const pairScale = () => manager.pairDevice('scale', 'fake-scale');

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
