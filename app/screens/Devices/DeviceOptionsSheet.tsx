import { useTranslation } from 'react-i18next';

import { BottomSheet, ListGroup, ListRow, SwitchRow, useConfirm } from '@/components';
import type { DeviceKind } from '@/hardware';
import { useAppDispatch, useAppSelector } from '@/store';
import { deviceForgotten, printerSettingsChanged, selectPrinterSettings } from '@/store/devices';

interface DeviceOptionsSheetProps {
  kind: DeviceKind;
  name: string;
  onClose: () => void;
}

export function DeviceOptionsSheet({ kind, name, onClose }: DeviceOptionsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { isCompatibilityMode } = useAppSelector(selectPrinterSettings);

  async function forgetDevice() {
    const isConfirmed = await confirm({
      title: t('devices.forget.title', { name }),
      message: t(`devices.forget.${kind}`),
      confirmLabel: t('devices.forget.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deviceForgotten(kind));
    }
  }

  return (
    <BottomSheet isVisible title={name} onClose={onClose}>
      <ListGroup>
        {kind === 'printer' && (
          <SwitchRow
            icon="speedometer-slow"
            label={t('devices.printer.compatibilityMode')}
            hint={t('devices.printer.compatibilityHint')}
            value={isCompatibilityMode}
            onChange={(isOn) => dispatch(printerSettingsChanged({ isCompatibilityMode: isOn }))}
          />
        )}
        <ListRow icon="link-off" title={t('devices.forget.action')} isDestructive onPress={forgetDevice} />
      </ListGroup>
    </BottomSheet>
  );
}
