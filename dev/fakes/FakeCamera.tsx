import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera, CameraViewProps, PermissionResult } from '@/context';

import { Observable } from './Observable';

const styles = StyleSheet.create({
  picture: { backgroundColor: '#2B2A2E' },
  lit: { backgroundColor: '#55524D' },
});

function useFakeCameraFeed(activeListener: Observable<CameraViewProps['onCode'] | null>, props: CameraViewProps): void {
  const { isActive, onCode } = props;
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    activeListener.set(onCode);
    return () => activeListener.set(null);
  }, [activeListener, isActive, onCode]);
}

function createCameraView(activeListener: Observable<CameraViewProps['onCode'] | null>): Camera['View'] {
  return function FakeCameraView(props: CameraViewProps) {
    useFakeCameraFeed(activeListener, props);
    return <View testID="camera" style={[styles.picture, props.isTorchOn && styles.lit, props.style]} />;
  };
}

export class FakeCamera implements Camera {
  readonly permission = new Observable<PermissionResult>('granted');
  /** The `onCode` of the active view, or null while the camera is released. */
  readonly activeListener = new Observable<CameraViewProps['onCode'] | null>(null);
  readonly View = createCameraView(this.activeListener);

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
