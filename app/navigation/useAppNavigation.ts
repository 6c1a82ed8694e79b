import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParams } from './types';

type AppNavigation = NativeStackNavigationProp<RootStackParams>;

/** `useNavigation` with the stack's methods (`push`, `replace`, `popTo`) in its type. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
