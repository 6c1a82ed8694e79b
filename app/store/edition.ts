import { type EditionFeatures, getEditionFeatures } from '@/config/editions';

import { selectSession } from './auth/selectors';
import { useAppSelector } from './hooks';
import type { RootState } from './types';

export function selectEdition(state: RootState): EditionFeatures {
  return getEditionFeatures(selectSession(state)?.store ?? null);
}

export function useEdition(): EditionFeatures {
  return useAppSelector(selectEdition);
}
