import { AppState } from 'react-native';
import { type BleError, BleErrorCode, BleManager, type Device, fullUUID, ScanMode, State } from 'react-native-ble-plx';

import type { Advertisement, BluetoothState, BluetoothTransport } from '@/context';

import { openLink } from './link';
import { hasRuntimePermissions, requestRuntimePermissions } from './permissions';

const STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'poweredOff',
  [State.PoweredOn]: 'poweredOn',
};

function convertAdvertisement(device: Device): Advertisement {
  return {
    id: device.id,
    // `name` can come from the system's cache, whereas `localName` is what the device advertises now.
    name: device.localName ?? device.name,
    rssi: device.rssi,
    serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
  };
}

export function createBluetoothTransport(): BluetoothTransport {
  const stateRefreshers = new Set<() => void>();
  let manager: BleManager | undefined;
  // Creating the manager shows the permission prompt on iOS, so a store without devices never creates it.
  const getManager = () => (manager ??= new BleManager());

  async function readState(): Promise<BluetoothState> {
    const isPermitted = await hasRuntimePermissions();
    const state = STATES[await getManager().state()];
    // On Android the library never reports a denied permission.
    return isPermitted || state === 'unsupported' ? state : 'unauthorized';
  }

  return {
    async requestPermission() {
      await requestRuntimePermissions();
      stateRefreshers.forEach((refreshState) => refreshState());
    },

    onStateChange(listener) {
      const refreshState = async () => {
        const state = await readState().catch(() => 'unknown' as const);
        if (stateRefreshers.has(refreshState)) {
          listener(state);
        }
      };
      stateRefreshers.add(refreshState);
      const subscriptions = [
        // Its `emitCurrentState` option leaves a failed query as an unhandled rejection.
        getManager().onStateChange(refreshState),
        // The user may have granted the permission in the system settings.
        AppState.addEventListener('change', (appState) => appState === 'active' && refreshState()),
      ];
      void refreshState();
      return () => {
        stateRefreshers.delete(refreshState);
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },

    startScan(onAdvertisement, onFailure) {
      const reportError = (error: BleError) =>
        onFailure(error.errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'scanFailed');
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (error) {
            reportError(error);
          } else if (device) {
            onAdvertisement(convertAdvertisement(device));
          }
        })
        .catch(reportError);
      return () => {
        // It rejects only when no scan can be running.
        getManager()
          .stopDeviceScan()
          .catch(() => undefined);
      };
    },

    connect: (deviceId, options) => openLink(getManager(), deviceId, options),
  };
}
