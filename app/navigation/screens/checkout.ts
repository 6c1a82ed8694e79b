import { ScannerScreen } from '@/screens/Scanner';

import type { StackScreenTable, TabScreenTable } from '../types';

export type CheckoutStackParams = {
  /** Open it with `useScanCode`. */
  Scanner: { title: string; hint: string; requestId: number };
};

export type CheckoutTabParams = {
  Checkout: undefined;
};

export const checkoutScreens: StackScreenTable<CheckoutStackParams> = {
  Scanner: { component: ScannerScreen, options: { animation: 'fade' } },
};

export const checkoutTabs: TabScreenTable<CheckoutTabParams> = {};
