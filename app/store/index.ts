// createAppStore is left out because it imports every slice, and slices import this file.
export { type Capability, hasPermission, selectAuthStatus, selectHasPermission, selectSession } from './auth/selectors';
export { sessionEnded } from './auth/slice';
export { beginStoreSetup, deleteAccount, leaveStore, signIn, signOut } from './auth/thunks';
export { useAppDispatch, useAppSelector, useAppStore, useIsOnline, usePermission, useSession } from './hooks';
export { appResumed } from './lifecycle';
export { selectIsOnline } from './network/slice';
export { selectSettings, settingsChanged } from './settings/slice';
export { useClientRef } from './useClientRef';
export type { AppThunk } from './types';
