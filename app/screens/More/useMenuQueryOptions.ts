import { useIsFocused } from '@react-navigation/native';

/** The tab stays mounted behind Checkout, where its queries would otherwise refetch after every sale. */
export function useMenuQueryOptions(): { skip: boolean } {
  return { skip: !useIsFocused() };
}
