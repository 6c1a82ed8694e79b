import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import { type DeviceKind, useDeviceManager } from '@/hardware';
import { useAppDispatch, useAppSelector } from '@/store';
import { devicePaired, type PairedDevice, selectPairedDevices } from '@/store/devices';

export function usePairing() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const manager = useDeviceManager();
  const confirm = useConfirm();
  const showToast = useToast();
  const pairedDevices = useAppSelector(selectPairedDevices);
  const [pairingBleId, setPairingBleId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function confirmReplacement(current: PairedDevice, replacement: PairedDevice): Promise<boolean> {
    return confirm({
      title: t('devices.pairing.replaceTitle', { name: current.name }),
      message: t('devices.pairing.replaceMessage', { name: replacement.name }),
      confirmLabel: t('devices.pairing.replace'),
    });
  }

  async function pairDevice(kind: DeviceKind, device: PairedDevice): Promise<void> {
    const { bleId, name } = device;
    const current = pairedDevices[kind];
    if (current && !(await confirmReplacement(current, device))) {
      return;
    }
    setErrorMessage(null);
    setPairingBleId(bleId);
    const result = await manager.pairDevice(kind, bleId);
    setPairingBleId(null);
    if (result.status === 'paired') {
      dispatch(devicePaired({ kind, device: { bleId, name } }));
      showToast(t('devices.pairing.succeeded', { name }), 'success');
    } else if (result.reason === 'unsupportedDevice') {
      setErrorMessage(t(`devices.pairing.unsupported.${kind}`, { name }));
    } else {
      setErrorMessage(t('devices.pairing.unreachable', { name }));
    }
  }

  return { pairDevice, pairingBleId, errorMessage };
}
