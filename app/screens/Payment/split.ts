import type { Tender } from '@/store/paymentSession';

import type { Bill } from './useBill';

export interface Split {
  firstAmountCents: number;
  /** The first part, once its method is chosen. It is submitted together with the second part. */
  firstTender?: Tender;
}

/** A split ends when the server has taken its first part, or when the total falls to that part. */
export function getActiveSplit(split: Split | undefined, bill: Bill): Split | undefined {
  return split && bill.paidCents === 0 && split.firstAmountCents < bill.totalCents ? split : undefined;
}

/** Returns the amount that the next chosen method pays. */
export function getAmountToTender(split: Split | undefined, bill: Bill): number {
  if (!split) {
    return bill.totalCents - bill.paidCents;
  }
  return split.firstTender ? bill.totalCents - split.firstAmountCents : split.firstAmountCents;
}
