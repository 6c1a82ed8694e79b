import type { OrderLineOutput, OrderOutput, PaymentAmountInput, PaymentOutput, Session } from '@/api';
import { getStoreDate } from '@/utils/dates';
import { sumIntegers } from '@/utils/fixedPoint';

import { selectCart, selectCartPricing, selectChargedLines, selectOrderRequest, selectSaleLines } from '../cart';
import { selectStaffNames } from '../catalog';
import type { RootState } from '../types';
import type { QueuedOrder } from './slice';

const ORDER_NUMBER_LENGTH = 8;

export interface CashSale {
  clientRef: string;
  payments: PaymentAmountInput[];
}

export function getOrderNumber(clientRef: string): string {
  return clientRef.slice(0, ORDER_NUMBER_LENGTH).toUpperCase();
}

function buildLines(state: RootState): OrderLineOutput[] {
  const saleLines = selectSaleLines(state);
  const staffNames = selectStaffNames(state);
  return selectChargedLines(state).map((line, index) => {
    const product = saleLines[index]?.line.product;
    return {
      ...line,
      id: String(index),
      productId: line.productId ?? null,
      weighed: product?.weighed ?? false,
      listPriceCents: product?.priceCents ?? line.unitPriceCents,
      note: line.note ?? null,
      staffId: line.staffId ?? null,
      staffName: staffNames.find(({ id }) => id === line.staffId)?.name ?? null,
      memberCardId: null,
      cardName: null,
      remainingVisits: null,
      refundedQty: '0',
      refundedCents: 0,
    };
  });
}

function buildPayments({ clientRef, payments }: CashSale, soldAt: string): PaymentOutput[] {
  return payments.map(({ method, amountCents, receivedCents }, index) => ({
    id: String(index),
    orderId: clientRef,
    clientRef: null,
    method,
    status: 'succeeded',
    amountCents,
    receivedCents: receivedCents ?? amountCents,
    changeCents: (receivedCents ?? amountCents) - amountCents,
    bonusCents: 0,
    refundedCents: 0,
    pendingRefundCents: 0,
    refundableCents: 0,
    providerOrderNumber: null,
    providerTxnId: null,
    errorCode: null,
    chargeReturned: false,
    closeReason: null,
    createdAt: soldAt,
    succeededAt: soldAt,
    cancelRequestedAt: null,
  }));
}

function buildOrder(state: RootState, { staff }: Session, sale: CashSale, soldAt: string): OrderOutput {
  const { tableNo, licencePlate } = selectOrderRequest(state);
  const pricing = selectCartPricing(state);
  const payments = buildPayments(sale, soldAt);
  return {
    id: sale.clientRef,
    clientRef: sale.clientRef,
    number: getOrderNumber(sale.clientRef),
    kind: 'sale',
    status: 'paid',
    clerkId: staff.id,
    clerkName: staff.name,
    memberId: null,
    member: null,
    tableNo: tableNo ?? null,
    licencePlate: licencePlate ?? null,
    subtotalCents: pricing.subtotalCents,
    memberDiscountCents: 0,
    campaignDiscountCents: pricing.campaignDiscountCents,
    couponDiscountCents: 0,
    manualReductionCents: pricing.manualReductionCents,
    discountCents: pricing.discountCents,
    totalCents: pricing.totalCents,
    paidCents: pricing.totalCents,
    dueCents: 0,
    changeCents: sumIntegers(payments.map((payment) => payment.changeCents)),
    refundedCents: 0,
    refundableCents: 0,
    memberDiscountPct: 0,
    memberCouponId: null,
    couponName: null,
    planId: null,
    planName: null,
    cardTerms: null,
    topupBonusCents: 0,
    pointsEarned: 0,
    pointsReversed: 0,
    createdAt: soldAt,
    soldAt,
    businessDate: getStoreDate(soldAt),
    uploaderId: null,
    syncedAt: null,
    needsReview: false,
    reviewReasons: null,
    lines: buildLines(state),
    payments,
  };
}

/** Describes the open cart as a completed cash sale, with the prices that the customer was charged. */
export function buildQueuedOrder(state: RootState, session: Session, sale: CashSale, soldAt: string): QueuedOrder {
  const lines = selectChargedLines(state).map(({ productId, name, qty, unitPriceCents, netCents, staffId, note }) => ({
    productId,
    name,
    qty,
    unitPriceCents,
    netCents,
    staffId,
    note,
  }));
  return {
    storeId: session.store.id,
    clientRef: sale.clientRef,
    request: { ...selectOrderRequest(state), ...sale, lines, soldAt, clerkId: session.staff.id },
    order: buildOrder(state, session, sale, soldAt),
    cartUuid: selectCart(state).uuid,
    error: null,
  };
}
