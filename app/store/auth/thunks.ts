import { api, type Session } from '@/api';

import type { AppThunk } from '../types';
import { selectSession } from './selectors';
import { sessionEnded, sessionStarted, sessionUpdated, storeSetupStarted, tokenIssued } from './slice';

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;
const SIGN_OUT_TIMEOUT_MS = 3_000;

/** Resumes the stored session without a request, so the app opens with no network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const { session } = getState().auth;
    // iOS keeps the Keychain across a reinstall, so a token without a session is discarded.
    // An unreadable token, as after a restore from backup, only means signing in again.
    const token = session && (await tokenStorage.loadToken().catch(() => null));
    dispatch(session && token ? sessionStarted(session) : sessionEnded(null));
  };
}

export function beginStoreSetup(token: string): AppThunk {
  return (dispatch, _getState, { tokenStorage }) => {
    tokenStorage.setTemporaryToken(token);
    dispatch(storeSetupStarted());
  };
}

function saveToken(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStorage }) => {
    await tokenStorage.saveToken(token);
    dispatch(tokenIssued(Date.now()));
  };
}

export function signIn(token: string, session: Session): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(saveToken(token));
    dispatch(sessionStarted(session));
  };
}

/** Revokes the token if the server answers promptly. The phone forgets it in any case. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    await Promise.allSettled([httpClient.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS })]);
    dispatch(sessionEnded(null));
  };
}

/** Reloads the staff member and the store, and renews a token that is over a day old. A failure keeps the stored ones. */
export function refreshSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const token = tokenStorage.getToken();
    const isSameSession = (): boolean => selectSession(getState()) !== null && tokenStorage.getToken() === token;
    if (!isSameSession()) {
      return;
    }
    const { data: session, isSuccess } = await dispatch(
      api.endpoints.getSession.initiate(undefined, { subscribe: false, forceRefetch: true })
    );
    if (!isSuccess || !isSameSession()) {
      return;
    }
    dispatch(sessionUpdated(session));
    if (Date.now() - getState().auth.tokenIssuedAtMs > TOKEN_RENEWAL_AGE_MS) {
      const { data: renewal } = await dispatch(api.endpoints.renewToken.initiate(undefined, { track: false }));
      if (renewal && isSameSession()) {
        await dispatch(saveToken(renewal.token));
      }
    }
  };
}
