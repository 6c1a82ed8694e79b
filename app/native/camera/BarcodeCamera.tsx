import { useState } from 'react';
import { Camera } from 'react-native-vision-camera';
import { type TargetBarcodeFormat, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { CameraViewProps } from '@/context';

import { useBackCamera } from './useBackCamera';

// Payment and member codes are Code 128 or QR. Scale labels of 18 digits are Code 128 or ITF.
// The library recreates its scanner whenever this array's identity changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128', 'itf', 'qr-code'];

export function BarcodeCamera({ isActive, isTorchOn, onCode, onError, style }: CameraViewProps) {
  const device = useBackCamera(onError);
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const code = barcodes.find((barcode) => barcode.rawValue)?.rawValue;
      // Frames in flight still arrive after the session is told to stop.
      if (code && isActive) {
        onCode(code);
      }
    },
    onError,
  });
  if (!device) {
    return null;
  }

  // Setting the torch fails on a camera that has none or is not running, and the failure would reach onError.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[scannerOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
