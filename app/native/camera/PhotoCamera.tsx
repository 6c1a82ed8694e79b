import { useImperativeHandle } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import type { PhotoCameraProps } from '@/context';

import { createPickedFile } from '../pickedFile';
import { useBackCamera } from './useBackCamera';

export function PhotoCamera({ ref, onError, style }: PhotoCameraProps) {
  const device = useBackCamera(onError);
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.FHD_4_3, containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return createPickedFile(`file://${filePath}`, 'photo.jpg', 'image/jpeg');
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={style}
      device={device}
      isActive
      outputs={[photoOutput]}
      // Android's default, a SurfaceView, ignores the clipping and movement of the sheet that holds it.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}
