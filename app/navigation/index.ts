// The navigators are left out because they import every screen, and screens import this file.
export type { RootStackParams, StackScreenProps, TabScreenProps } from './types';
export { useAppNavigation } from './useAppNavigation';
