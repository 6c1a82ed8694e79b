import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '@/context';

import { BarcodeCamera } from './BarcodeCamera';
import { PhotoCamera } from './PhotoCamera';

export const camera: Camera = {
  async requestPermission() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined') {
      await VisionCamera.requestCameraPermission();
    }
    return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
  },
  View: BarcodeCamera,
  PhotoView: PhotoCamera,
};
