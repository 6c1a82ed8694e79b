import { createContext, useContext } from 'react';

import { useTheme } from '@/config/theme';

export const IsOnCardContext = createContext(false);

/** Returns the background that sets a control apart: gray on the page, raised on a card. */
export function useControlBackground(): { backgroundColor: string } {
  const { colors } = useTheme();
  return { backgroundColor: useContext(IsOnCardContext) ? colors.raised : colors.card };
}
