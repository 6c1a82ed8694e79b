import type { Permission, Session } from '@/api';

import type { RootState } from '../types';
import type { AuthStatus } from './slice';

/** A permission that a clerk can be given, or `manageStore`, which only the owner has. */
export type Capability = Permission | 'manageStore';

export function hasPermission(staff: Session['staff'], capability: Capability): boolean {
  return staff.role === 'owner' || (capability !== 'manageStore' && staff.permissions.includes(capability));
}

export function selectAuthStatus(state: RootState): AuthStatus {
  return state.auth.status;
}

export function selectSession(state: RootState): Session | null {
  return state.auth.status === 'signedIn' ? state.auth.session : null;
}

export function selectHasPermission(state: RootState, capability: Capability): boolean {
  const session = selectSession(state);
  return session !== null && hasPermission(session.staff, capability);
}
