import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { ApiDependencies } from '@/api';
import type { Services } from '@/context';

import type { TokenStorage } from './auth/tokenStorage';
import type { createRootReducer } from './rootReducer';

/** The extra argument of every thunk and listener. */
export interface ThunkDependencies extends ApiDependencies {
  services: Services;
  tokenStorage: TokenStorage;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkDependencies>;
