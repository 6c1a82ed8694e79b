import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera, CameraViewProps, PermissionResult, PhotoCameraProps, PickedFile } from '@/context';

import { buildPickedFile } from './FakePicker';
import { Observable } from './Observable';

const styles = StyleSheet.create({
  picture: { backgroundColor: '#4A4850' },
  lit: { backgroundColor: '#6E6A63' },
});

function createScannerView(camera: FakeCamera): Camera['View'] {
  return function FakeScannerView({ isActive, isTorchOn, onCode, style }: CameraViewProps) {
    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      camera.activeListener.set(onCode);
      return () => camera.activeListener.set(null);
    }, [isActive, onCode]);
    return <View testID="camera" style={[styles.picture, isTorchOn && styles.lit, style]} />;
  };
}

function createPhotoView(camera: FakeCamera): Camera['PhotoView'] {
  return function FakePhotoView({ ref, style }: PhotoCameraProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
    return <View testID="camera" style={[styles.picture, style]} />;
  };
}

export class FakeCamera implements Camera {
  readonly permission = new Observable<PermissionResult>('granted');
  /** The `onCode` of the active view, or null while the camera is released. */
  readonly activeListener = new Observable<CameraViewProps['onCode'] | null>(null);
  readonly View = createScannerView(this);
  readonly PhotoView = createPhotoView(this);
  takePhoto = async (): Promise<PickedFile> => buildPickedFile('photo.jpg', 'image/jpeg');

  async requestPermission(): Promise<PermissionResult> {
    return this.permission.get();
  }

  /** Shows `code` to the camera for one frame. */
  scan(code: string): void {
    const onCode = this.activeListener.get();
    if (!onCode) {
      throw new Error(`Cannot scan ${code}: no camera view is active`);
    }
    onCode(code);
  }
}
