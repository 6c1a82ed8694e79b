import { skipToken } from '@reduxjs/toolkit/query';

import { type MemberDetailOutput, type OrderInput, type OrderKind, useGetMemberQuery } from '@/api';
import type { PaymentSource } from '@/navigation/screens/payment';
import { useAppSelector } from '@/store';
import { selectCartMember, selectCartPricing, selectOrderRequest } from '@/store/cart';
import type { PaymentSession } from '@/store/paymentSession';

/** What is being collected, whether or not the server has the order yet. */
export interface Bill {
  kind: OrderKind;
  totalCents: number;
  paidCents: number;
  discountCents: number;
  lineCount: number;
  memberId: string | null;
  /** Undefined while it loads. */
  member: MemberDetailOutput | undefined;
  /** The order to create. Null once it has been submitted. */
  draft: Omit<OrderInput, 'clientRef' | 'payments'> | null;
}

/** The total that the server quoted when it refused the phone's. It holds for the member that it was quoted for. */
export interface Quote {
  totalCents: number;
  memberId: string | null;
}

const EMPTY_BILL = {
  kind: 'sale',
  totalCents: 0,
  paidCents: 0,
  discountCents: 0,
  lineCount: 0,
  memberId: null,
  draft: null,
} as const;

export function useBill(source: PaymentSource, session: PaymentSession | undefined, quote: Quote | undefined): Bill {
  const cartRequest = useAppSelector(selectOrderRequest);
  const { subtotalCents } = useAppSelector(selectCartPricing);
  const cartMember = useAppSelector(selectCartMember);
  const applyQuote = (totalCents: number, memberId: string | null) =>
    quote?.memberId === memberId ? quote.totalCents : totalCents;

  function describeBill(): Omit<Bill, 'member'> {
    if (session?.order) {
      const { kind, totalCents, paidCents, discountCents, memberId, lines } = session.order;
      return { kind, totalCents, paidCents, discountCents, memberId, lineCount: lines.length, draft: null };
    }
    if (session || source.type === 'order' || source.type === 'session') {
      return { ...EMPTY_BILL, totalCents: session?.totalCents ?? 0 };
    }
    if (source.type === 'cart') {
      const memberId = cartRequest.memberId ?? null;
      const totalCents = applyQuote(cartRequest.totalCents, memberId);
      const discountCents = Math.max(0, subtotalCents - totalCents);
      const lineCount = cartRequest.lines.length;
      return {
        ...EMPTY_BILL,
        totalCents,
        discountCents,
        lineCount,
        memberId,
        draft: lineCount > 0 ? cartRequest : null,
      };
    }
    const { type: kind, memberId, planId } = source;
    const totalCents = applyQuote(source.amountCents, memberId);
    return {
      ...EMPTY_BILL,
      kind,
      totalCents,
      memberId,
      draft: { kind, memberId, planId, amountCents: planId ? undefined : totalCents },
    };
  }

  const bill = describeBill();
  const { currentData: member } = useGetMemberQuery(bill.memberId ? { memberId: bill.memberId } : skipToken);
  return { ...bill, member: member ?? (cartMember?.id === bill.memberId ? cartMember : undefined) };
}
