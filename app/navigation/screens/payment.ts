import type { StackScreenTable } from '../types';

export type PaymentSource =
  | { type: 'cart' }
  | { type: 'topup' | 'card' | 'debt_settlement'; memberId: string; planId?: string; amountCents: number }
  | { type: 'order'; orderId: string };

export type PaymentStackParams = {
  Payment: { source: PaymentSource };
};

export const paymentScreens: StackScreenTable<PaymentStackParams> = {};
