import { act, screen } from '@testing-library/react-native';

import type { DeviceKind } from '@/hardware';

import { DevicesScreen } from '.';
import { pairFakeDevices } from '../../../dev/bluetooth';
import type { FakeServices } from '../../../dev/fakes';
import { advanceTime, createFakeServices, renderComponent } from '../../../dev/testing';

const SCAN_DURATION_MS = 12_000;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function renderScreen(...pairedKinds: DeviceKind[]) {
  if (pairedKinds.length > 0) {
    await pairFakeDevices(services, pairedKinds);
  }
  const { user } = await renderComponent(<DevicesScreen />, { services });
  return async function pressButton(name: string) {
    await user.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  };
}

describe('pairing', () => {
  it('connects a paired printer again after a restart', async () => {
    const pressButton = await renderScreen();
    await pressButton('Pair XP-58');
    screen.unmount();

    await renderScreen();

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pair XP-58' })).toBeNull();
  });

  it('asks for the kind of a device whose name does not tell', async () => {
    services.bluetooth.scale.advertisement.name = 'JDY-25M';
    const pressButton = await renderScreen();

    await pressButton('Pair JDY-25M');
    await pressButton('Scale');
    await advanceTime(500);

    expect(screen.getByText('0.456 kg')).toBeOnTheScreen();
  });

  it('explains that a device is unsupported and leaves it unpaired', async () => {
    services.bluetooth.printer.characteristics.length = 0;
    const pressButton = await renderScreen();

    await pressButton('Pair XP-58');

    expect(screen.getByText(/^XP-58 is not a supported printer/)).toBeOnTheScreen();
    expect(screen.queryByText('Paired')).toBeNull();
  });

  it('explains that a device has gone out of range', async () => {
    const pressButton = await renderScreen();
    services.bluetooth.printer.setPoweredOn(false);

    await pressButton('Pair XP-58');

    expect(screen.getByText(/^Could not connect to XP-58/)).toBeOnTheScreen();
  });

  it('replaces the paired printer after a confirmation', async () => {
    services.bluetooth.scale.advertisement.name = 'GP-5890';
    const pressButton = await renderScreen('printer');

    await pressButton('Pair GP-5890');
    await pressButton('Replace');

    expect(screen.getByRole('button', { name: 'Options for GP-5890' })).toBeOnTheScreen();
    expect(services.bluetooth.printer.isConnected).toBe(false);
  });

  it('disconnects a forgotten device', async () => {
    const pressButton = await renderScreen('printer');

    await pressButton('Options for XP-58');
    await pressButton('Forget this device');
    await pressButton('Forget');

    expect(screen.queryByText('Paired')).toBeNull();
    expect(services.bluetooth.printer.isConnected).toBe(false);
  });
});

describe('printer', () => {
  it('prints a 48-column ruler on 80 mm paper', async () => {
    const pressButton = await renderScreen('printer');

    await pressButton('80 mm');
    await pressButton('Test print');

    expect(services.bluetooth.printer.getPrintedTexts()[0]).toContain(`\n${'1234567890'.repeat(4)}12345678\n`);
  });

  it('says that the paper has run out', async () => {
    const pressButton = await renderScreen('printer');
    services.bluetooth.printer.setFault('paperOut');

    await pressButton('Test print');

    expect(screen.getByText('The printer is out of paper.')).toBeOnTheScreen();
  });

  it('shows a lost connection', async () => {
    await renderScreen('printer');

    act(() => services.bluetooth.printer.setPoweredOn(false));

    expect(screen.getByText(/^Connection lost/)).toBeOnTheScreen();
  });

  it('shows the connection again when the printer returns', async () => {
    await renderScreen('printer');
    act(() => services.bluetooth.printer.setPoweredOn(false));

    services.bluetooth.printer.setPoweredOn(true);
    await advanceTime(1000);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

describe('scale', () => {
  it.each([
    [456, 'stable', 'The scale reads 0.456 kg. It is ready to use.'],
    [-20, 'stable', 'Put something on the scale and try again.'],
    [450, 'unstable', 'The weight is still changing. Wait and try again.'],
    [0, 'overload', 'Take everything off the scale and zero it.'],
    [0, 'silent', 'The scale sends no weight. Set it to continuous output.'],
  ] as const)('answers a test weigh of %i g, %s', async (grams, status, expected) => {
    const pressButton = await renderScreen('scale');
    act(() => services.bluetooth.scale.setWeight(grams, status));

    await pressButton('Test weigh');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('Bluetooth', () => {
  it('starts the scan when Bluetooth is turned on', async () => {
    services.bluetooth.setState('poweredOff');
    await renderScreen();
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

    act(() => services.bluetooth.setState('poweredOn'));

    expect(screen.getByRole('button', { name: 'Pair XP-58' })).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is denied', async () => {
    const openAppSettings = jest.spyOn(services.deviceInfo, 'openAppSettings');
    services.bluetooth.setState('unauthorized');
    const pressButton = await renderScreen();

    await pressButton('Open settings');

    expect(openAppSettings).toHaveBeenCalled();
  });

  it('offers another search when nothing was found', async () => {
    services.bluetooth.peripherals.forEach((peripheral) => peripheral.setPoweredOn(false));
    const pressButton = await renderScreen();
    await advanceTime(SCAN_DURATION_MS);
    expect(screen.getByText('No devices found')).toBeOnTheScreen();

    services.bluetooth.printer.setPoweredOn(true);
    await pressButton('Search again');

    expect(screen.getByRole('button', { name: 'Pair XP-58' })).toBeOnTheScreen();
  });

  it('asks for Location when the scan needs it', async () => {
    services.bluetooth.setScanFailure('locationOff');

    await renderScreen();

    expect(screen.getByText(/only while Location is on/)).toBeOnTheScreen();
  });
});
