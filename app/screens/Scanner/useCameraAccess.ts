import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context';

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'failed';

export interface CameraAccess {
  status: CameraStatus;
  isAppActive: boolean;
  requestAccess: () => void;
  openSettings: () => void;
  reportFailure: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { camera, deviceInfo } = useServices();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const [isAppActive, setIsAppActive] = useState(true);
  const isInSettings = useRef(false);

  const reportFailure = useCallback(() => setStatus('failed'), []);
  const requestAccess = useCallback(() => {
    camera.requestPermission().then(setStatus, reportFailure);
  }, [camera, reportFailure]);

  useEffect(() => {
    requestAccess();
    const subscription = AppState.addEventListener('change', (state) => {
      setIsAppActive(state === 'active');
      // Android's permission prompt also pauses the app, so asking again after every resume would loop.
      if (state === 'active' && isInSettings.current) {
        isInSettings.current = false;
        requestAccess();
      }
    });
    return () => subscription.remove();
  }, [requestAccess]);

  function openSettings() {
    isInSettings.current = true;
    void deviceInfo.openAppSettings();
  }

  return { status, isAppActive, requestAccess, openSettings, reportFailure };
}
