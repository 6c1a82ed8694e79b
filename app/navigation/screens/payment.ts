import { PaymentScreen } from '@/screens/Payment';

import type { StackScreenTable } from '../types';

export type PaymentSource =
  | { type: 'cart' }
  | { type: 'topup' | 'card' | 'debt_settlement'; memberId: string; planId?: string; amountCents: number }
  | { type: 'order'; orderId: string }
  /** A payment that was set aside on this phone. */
  | { type: 'session'; clientRef: string };

export type PaymentStackParams = {
  Payment: { source: PaymentSource };
};

export const paymentScreens: StackScreenTable<PaymentStackParams> = {
  // The scanner and the cash keypad are views of this screen, so a swipe would slide away the wrong thing.
  Payment: { component: PaymentScreen, options: { gestureEnabled: false } },
};
