import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceKind, PaperWidthMm } from '@/hardware';

import type { RootState } from '../types';

export interface PairedDevice {
  bleId: string;
  name: string;
}

export interface PrinterSettings {
  paperWidthMm: PaperWidthMm;
  /** Sends smaller chunks with pauses, for printers that lose bytes. */
  isCompatibilityMode: boolean;
}

/** Devices belong to the phone, not to the account, so they stay paired when the next clerk signs in. */
export interface DevicesState {
  paired: Record<DeviceKind, PairedDevice | null>;
  printerSettings: PrinterSettings;
}

const initialState: DevicesState = {
  paired: { printer: null, scale: null },
  printerSettings: { paperWidthMm: 58, isCompatibilityMode: false },
};

const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    devicePaired(state, { payload }: PayloadAction<{ kind: DeviceKind; device: PairedDevice }>) {
      state.paired[payload.kind] = payload.device;
    },
    deviceForgotten(state, { payload: kind }: PayloadAction<DeviceKind>) {
      state.paired[kind] = null;
    },
    printerSettingsChanged(state, { payload }: PayloadAction<Partial<PrinterSettings>>) {
      Object.assign(state.printerSettings, payload);
    },
  },
});

export const devicesReducer = devicesSlice.reducer;
export const { deviceForgotten, devicePaired, printerSettingsChanged } = devicesSlice.actions;

export function selectPairedDevices(state: RootState): DevicesState['paired'] {
  return state.devices.paired;
}

export function selectPrinterSettings(state: RootState): PrinterSettings {
  return state.devices.printerSettings;
}
