import type { OrderOutput } from '@/api';
import { usePermission } from '@/store';

/** Cancelling returns what was paid. That needs the refund permission, except for stored value and on-account. */
export function useCanCancelOrder({ payments }: OrderOutput): boolean {
  const returnsMoney = payments.some(
    ({ method, refundableCents }) => refundableCents > 0 && method !== 'stored_value' && method !== 'on_account'
  );
  return usePermission('refund') || !returnsMoney;
}
