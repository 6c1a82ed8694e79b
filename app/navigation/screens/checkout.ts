import { CheckoutScreen } from '@/screens/Checkout';
import { CheckoutScannerScreen } from '@/screens/CheckoutScanner';
import { ScannerScreen } from '@/screens/Scanner';

import type { StackScreenTable, TabScreenTable } from '../types';

export type CheckoutStackParams = {
  /** Open it with `useScanCode`. */
  Scanner: { title: string; hint: string; requestId: number };
  CheckoutScanner: undefined;
};

export type CheckoutTabParams = {
  Checkout: undefined;
};

export const checkoutScreens: StackScreenTable<CheckoutStackParams> = {
  Scanner: { component: ScannerScreen, options: { animation: 'fade' } },
  CheckoutScanner: { component: CheckoutScannerScreen, options: { animation: 'fade' } },
};

export const checkoutTabs: TabScreenTable<CheckoutTabParams> = { Checkout: CheckoutScreen };
