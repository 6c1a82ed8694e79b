import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const LANGUAGE_PREFERENCES = ['system', 'zh-CN', 'en'] as const;
export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Preferences of this phone. The store's settings are on the server. */
export interface SettingsState {
  language: (typeof LANGUAGE_PREFERENCES)[number];
  appearance: (typeof APPEARANCE_PREFERENCES)[number];
  hasAcceptedPrivacyNotice: boolean;
}

const initialState: SettingsState = { language: 'system', appearance: 'system', hasAcceptedPrivacyNotice: false };

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<SettingsState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: (state) => state,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
