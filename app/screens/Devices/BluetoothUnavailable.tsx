import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, ListSkeleton, MessageView } from '@/components';
import { type BluetoothState, useServices } from '@/context';

export function BluetoothUnavailable({ state }: { state: Exclude<BluetoothState, 'poweredOn'> }) {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();

  if (state === 'unknown') {
    return <ListSkeleton rowCount={2} />;
  }
  if (state === 'unauthorized') {
    return (
      <MessageView
        icon="bluetooth-settings"
        title={t('devices.bluetooth.unauthorized.title')}
        message={t(`devices.bluetooth.unauthorized.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}
      >
        <Button label={t('common.openSettings')} onPress={() => deviceInfo.openAppSettings()} />
      </MessageView>
    );
  }
  return (
    <MessageView
      icon="bluetooth-off"
      tone="warning"
      title={t(`devices.bluetooth.${state}.title`)}
      message={t(`devices.bluetooth.${state}.message`)}
    />
  );
}
