import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Session } from '@/api';

import { type Capability, selectHasPermission, selectSession } from './auth/selectors';
import type { AppStore } from './createAppStore';
import { selectIsOnline } from './network/slice';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** The signed-in staff member and store. Only screens behind the sign-in may call it. */
export function useSession(): Session {
  const session = useAppSelector(selectSession);
  if (!session) {
    throw new Error('useSession was called while signed out');
  }
  return session;
}

export function usePermission(capability: Capability): boolean {
  return useAppSelector((state) => selectHasPermission(state, capability));
}

/** False when the phone has no network, and also when the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
