import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, MessageView, Notice } from '@/components';
import { radius, themes } from '@/config/theme';
import { type PhotoCameraHandle, type PickedFile, useServices } from '@/context';
import { useCameraAccess } from '@/screens/Scanner/useCameraAccess';

interface PhotoCaptureSheetProps {
  onPhoto: (file: PickedFile) => void;
  /** Also called after `onPhoto`. */
  onClose: () => void;
}

/** Holds the camera for as long as it is mounted. */
export function PhotoCaptureSheet({ onPhoto, onClose }: PhotoCaptureSheetProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { status, isAppActive, openSettings, reportFailure, requestAccess } = useCameraAccess();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [captureStatus, setCaptureStatus] = useState<'idle' | 'capturing' | 'failed'>('idle');

  async function takePhoto() {
    setCaptureStatus('capturing');
    const file = await cameraRef.current?.takePhoto().catch(() => null);
    if (file) {
      onPhoto(file);
      onClose();
    } else {
      setCaptureStatus('failed');
    }
  }

  const isUnavailable = status === 'denied' || status === 'failed';
  const action = {
    denied: <Button label={t('common.openSettings')} onPress={openSettings} />,
    failed: <Button label={t('common.retry')} onPress={requestAccess} />,
    requesting: <Button icon="camera" label={t('devices.photo.shutter')} isDisabled onPress={takePhoto} />,
    granted: (
      <Button
        icon="camera"
        label={t('devices.photo.shutter')}
        isLoading={captureStatus === 'capturing'}
        onPress={takePhoto}
      />
    ),
  }[status];

  return (
    <BottomSheet isVisible title={t('devices.photo.title')} onClose={onClose} footer={action}>
      {captureStatus === 'failed' && <Notice tone="danger" message={t('devices.photo.captureFailed')} />}
      {isUnavailable ? (
        <MessageView
          icon="camera-off-outline"
          title={t(`checkout.scanner.${status}Title`)}
          message={t(`devices.photo.${status}Message`)}
        />
      ) : (
        <View style={styles.frame}>
          {status === 'granted' && isAppActive && (
            <camera.PhotoView ref={cameraRef} onError={reportFailure} style={StyleSheet.absoluteFill} />
          )}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.feature, backgroundColor: themes.dark.colors.card },
});
