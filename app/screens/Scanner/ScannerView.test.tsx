import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Vibration } from 'react-native';

import { ScannerView } from './ScannerView';
import { advanceTime, createFakeServices, renderComponent } from '../../../dev/testing';

async function renderScanner(services = createFakeServices()) {
  const onCode = jest.fn();
  const app = await renderComponent(<ScannerView title="Scan" hint="Aim at a code" onCode={onCode} />, { services });
  const showCode = async (code: string, durationMs = 100) => {
    act(() => services.camera.scan(code));
    await advanceTime(durationMs);
  };
  return { ...app, onCode, showCode };
}

function createDeniedServices() {
  const services = createFakeServices();
  services.camera.permission.set('denied');
  return services;
}

function setAppState(state: string) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.at(-1)?.[1](state as typeof AppState.currentState));
}

describe('ScannerView', () => {
  it('reports a code once while it stays in view', async () => {
    const { onCode, showCode } = await renderScanner();

    for (const code of ['A', 'B', 'A', 'B', 'A', 'B']) {
      await showCode(code, 400);
    }

    expect(onCode.mock.calls).toEqual([['A'], ['B']]);
  });

  it('reports a code again after it has left the view for a second', async () => {
    const { onCode, showCode } = await renderScanner();

    await showCode('A', 1000);
    await showCode('A');

    expect(onCode).toHaveBeenCalledTimes(2);
  });

  it('vibrates on a scan', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    const { showCode } = await renderScanner();

    await showCode('A');

    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('reports a code from a barcode gun', async () => {
    const { onCode } = await renderScanner();

    const input = screen.getByTestId('wedge-input', { includeHiddenElements: true });
    fireEvent(input, 'submitEditing', { nativeEvent: { text: '6901234567892' } });

    expect(onCode).toHaveBeenCalledWith('6901234567892');
  });

  it('releases the camera in the background', async () => {
    const { services } = await renderScanner();

    await setAppState('background');

    expect(services.camera.activeListener.get()).toBeNull();
  });

  it('says when the camera is denied', async () => {
    await renderScanner(createDeniedServices());

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('accepts a typed code when the camera is denied', async () => {
    const { user, onCode } = await renderScanner(createDeniedServices());

    await user.type(screen.getByLabelText('Type the code'), '１３45 67');
    await user.press(screen.getByRole('button', { name: 'Use this code' }));

    expect(onCode).toHaveBeenCalledWith('134567');
  });

  it('starts the camera after it is allowed in the system settings', async () => {
    const { user, services } = await renderScanner(createDeniedServices());
    await user.press(screen.getByRole('button', { name: 'Open settings' }));
    services.camera.permission.set('granted');

    await setAppState('active');

    expect(screen.getByText('Aim at a code')).toBeOnTheScreen();
  });
});
