import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Session } from '@/api';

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

/** Most refetches change nothing, and replacing the session would render every screen again. */
function isSameSession(first: Session, second: Session): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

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
    tokenIssued(state, { payload }: PayloadAction<number>) {
      state.tokenIssuedAtMs = payload;
    },
    sessionEnded(_state, { payload }: PayloadAction<SignOutReason | null>) {
      return { ...initialState, status: 'signedOut', signOutReason: payload };
    },
  },
  // The id checks drop an answer that arrives after someone else has signed in.
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.getSession.matchFulfilled, (state, { payload }) => {
        if (state.session?.staff.id === payload.staff.id && !isSameSession(state.session, payload)) {
          state.session = payload;
        }
      })
      .addMatcher(api.endpoints.updateStore.matchFulfilled, (state, { payload }) => {
        if (state.session?.store.id === payload.id) {
          state.session.store = payload;
        }
      }),
});

export const authReducer = authSlice.reducer;
export const { sessionEnded, sessionStarted, storeSetupStarted, tokenIssued } = authSlice.actions;
