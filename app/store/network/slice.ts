import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface NetworkState {
  isConnected: boolean;
  isServerReachable: boolean;
}

const initialState: NetworkState = { isConnected: true, isServerReachable: true };

const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    serverProbed(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isConnected && state.isServerReachable,
  },
});

export const requestUnanswered = createAction('network/requestUnanswered');
export const networkReducer = networkSlice.reducer;
export const { connectivityChanged, serverProbed } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
