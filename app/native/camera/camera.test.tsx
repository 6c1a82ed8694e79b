import { act, render } from '@testing-library/react-native';
import { Camera, getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { type Barcode, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { CameraViewProps } from '@/context';

import { camera } from '.';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ useBarcodeScannerOutput: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function renderScanner(device: { hasTorch: boolean } | undefined, overrides: Partial<CameraViewProps> = {}) {
  (getDefaultCameraDevice as jest.Mock).mockResolvedValue(device);
  const props = { isActive: true, isTorchOn: true, onCode: jest.fn(), onError: jest.fn(), ...overrides };
  render(<camera.View {...props} />);
  await act(async () => undefined);
  return props;
}

function getCameraProps() {
  return (Camera as unknown as jest.Mock).mock.lastCall[0];
}

function emitBarcodes(...rawValues: (string | undefined)[]): void {
  const barcodes = rawValues.map((rawValue) => ({ rawValue } as Barcode));
  jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0].onBarcodeScanned(barcodes);
}

describe('requestPermission', () => {
  it.each([
    ['not-determined', 1],
    ['denied', 0],
    ['authorized', 0],
  ])('with status %s prompts %i times', async (cameraPermissionStatus, promptCount) => {
    Object.assign(VisionCamera, { cameraPermissionStatus });

    await camera.requestPermission();

    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(promptCount);
  });
});

describe('View', () => {
  it('reports an error on a phone without a back camera', async () => {
    const { onError } = await renderScanner(undefined);

    expect(onError).toHaveBeenCalledWith(new Error('The phone has no back camera'));
  });

  it('reports the first readable code of a frame', async () => {
    const { onCode } = await renderScanner({ hasTorch: true });

    emitBarcodes(undefined, '6901234567892', '12345678');

    expect(jest.mocked(onCode).mock.calls).toEqual([['6901234567892']]);
  });

  it('reports no code while inactive', async () => {
    const { onCode } = await renderScanner({ hasTorch: true }, { isActive: false });

    emitBarcodes('6901234567892');

    expect(onCode).not.toHaveBeenCalled();
  });

  it('sets the torch only once the camera runs', async () => {
    await renderScanner({ hasTorch: true });
    expect(getCameraProps().torchMode).toBeUndefined();

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe('on');
  });

  it('never sets the torch of a camera without one', async () => {
    await renderScanner({ hasTorch: false });

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBeUndefined();
  });
});
