import { useEffect, useEffectEvent, useState } from 'react';
import { type CameraDevice, getDefaultCameraDevice } from 'react-native-vision-camera';

/** The library's `useCameraDevice` returns undefined both while loading and without a camera, so it cannot fail. */
export function useBackCamera(onError: (error: Error) => void): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const handleDevice = useEffectEvent((backDevice: CameraDevice | undefined) =>
    backDevice ? setDevice(backDevice) : onError(new Error('The phone has no back camera'))
  );
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backDevice) => handleDevice(backDevice),
      (error: Error) => handleError(error)
    );
  }, []);

  return device;
}
