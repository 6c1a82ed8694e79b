import { api, REQUEST_TIMEOUT_MS, type Session, toApiError } from '@/api';

import type { AppThunk } from '../types';
import { selectSession } from './selectors';
import { sessionEnded, sessionStarted, storeSetupStarted, tokenIssued } from './slice';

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

/** After a failure the token stays in use, and the next refresh of the session tries again. */
export function renewTokenIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const token = tokenStorage.getToken();
    // The age is negative if the phone's clock has been set back.
    const tokenAgeMs = Date.now() - getState().auth.tokenIssuedAtMs;
    if (!token || Math.abs(tokenAgeMs) < TOKEN_RENEWAL_AGE_MS) {
      return;
    }
    const { data } = await dispatch(api.endpoints.renewToken.initiate(undefined, { track: false }));
    if (data && tokenStorage.getToken() === token) {
      await dispatch(saveToken(data.token));
    }
  };
}

/**
 * Sends a request that revokes the token. It bypasses RTK Query, which would abort it when a concurrent request's
 * 401 resets the cache, and so lose its result.
 */
function sendRevokingRequest(url: string, body?: object, timeout = REQUEST_TIMEOUT_MS): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { httpClient }) => {
    await httpClient.post(url, body, { timeout }).catch((error: unknown) => Promise.reject(toApiError(error)));
  };
}

/** Revokes the token if the server answers promptly. The phone forgets it in any case. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(sendRevokingRequest('/auth/sign-out', undefined, SIGN_OUT_TIMEOUT_MS))]);
    dispatch(sessionEnded(null));
  };
}

export function leaveStore(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(sendRevokingRequest('/staff/leave'));
    dispatch(sessionEnded('leftStore'));
  };
}

/** An owner's deletion also removes what this phone holds for the store. A clerk's keeps the store's queued sales. */
export function deleteAccount(code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const session = selectSession(getState());
    await dispatch(sendRevokingRequest('/account/deletion', { code }));
    dispatch(sessionEnded('accountDeleted'));
    if (session?.staff.role === 'owner') {
      const storeKeys = (await storage.getAllKeys()).filter((key) => key.includes(session.store.id));
      await Promise.all(storeKeys.map((key) => storage.removeItem(key)));
    }
  };
}
