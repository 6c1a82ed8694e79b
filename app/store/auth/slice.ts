import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/api';

/** `settingUp`: a new phone number is verified and has no store yet. */
export type AuthStatus = 'restoring' | 'signedOut' | 'settingUp' | 'signedIn';

/** What the sign-in screen tells the user. */
export type SignOutReason = 'unauthorized' | 'leftStore' | 'accountDeleted';

export interface AuthState {
  status: AuthStatus;
  session: Session | null;
  tokenIssuedAtMs: number;
  signOutReason: SignOutReason | null;
}

const initialState: AuthState = { status: 'restoring', session: null, tokenIssuedAtMs: 0, signOutReason: null };

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    storeSetupStarted(state) {
      state.status = 'settingUp';
      state.signOutReason = null;
    },
    /** After a sign-in, and after each start of the app with a stored session. */
    sessionStarted(state, { payload }: PayloadAction<Session>) {
      state.status = 'signedIn';
      state.session = payload;
      state.signOutReason = null;
    },
    sessionUpdated(state, { payload }: PayloadAction<Partial<Session>>) {
      if (state.session) {
        Object.assign(state.session, payload);
      }
    },
    tokenIssued(state, { payload }: PayloadAction<number>) {
      state.tokenIssuedAtMs = payload;
    },
    sessionEnded(_state, { payload }: PayloadAction<SignOutReason | null>) {
      return { ...initialState, status: 'signedOut', signOutReason: payload };
    },
  },
});

export const authReducer = authSlice.reducer;
export const { sessionEnded, sessionStarted, sessionUpdated, storeSetupStarted, tokenIssued } = authSlice.actions;
