import type { ApiError, OrderInput, OrderOutput, PaymentInput, PaymentOutput } from '@/api';

import type { Cart } from '../cart';
import type { StoredRecord } from '../storedRecords';

/** A scan-to-pay request without the customer's code, which is never stored. */
export type StoredPaymentInput = Omit<PaymentInput, 'code'> & { clientRef: string };

export type PaymentRequest =
  | { type: 'createOrder'; body: OrderInput }
  | { type: 'localPayment' | 'scanPayment'; orderId: string; body: StoredPaymentInput };

/** An order that this phone is collecting through the server. It is kept until the clerk has seen the outcome. */
export interface PaymentSession extends StoredRecord {
  staffId: string;
  startedAtMs: number;
  totalCents: number;
  /** The cart that the order was made from, which goes back to Checkout if the order is refused or cancelled. */
  cart: Cart | null;
  /** The last state that the server reported. Null until the order is known to exist. */
  order: OrderOutput | null;
  /** The request whose result is not known yet. It is stored before it is sent. */
  request: PaymentRequest | null;
  /** When the last request was first sent, by the phone's clock. */
  requestedAtMs: number | null;
  /** Why the last request was not applied. */
  refusal: ApiError | null;
}

export type PaymentPhase =
  /** A request has no result yet, so no other payment may be taken. */
  | 'unconfirmed'
  /** The server refused to create the order. */
  | 'refused'
  /** A scan-to-pay charge is waiting for the customer or the provider. */
  | 'charging'
  /** The order needs a payment. */
  | 'due'
  | 'paid'
  | 'cancelled';

export function isUnresolved({ status }: PaymentOutput): boolean {
  return status === 'pending' || status === 'user_paying';
}

/** Returns the charge that can still pay the order. Once its cancel is stored, a charge never does. */
export function findOpenCharge(order: OrderOutput | null): PaymentOutput | undefined {
  return order?.payments.find((payment) => isUnresolved(payment) && !wasAbandoned(payment));
}

export function getPhase({ request, order }: PaymentSession): PaymentPhase {
  if (request) {
    return 'unconfirmed';
  }
  if (!order) {
    return 'refused';
  }
  if (order.status === 'pending') {
    return findOpenCharge(order) ? 'charging' : 'due';
  }
  return order.status === 'failed' ? 'cancelled' : 'paid';
}

/** True for a charge that will never pay its order: it failed, or its cancel is stored. */
export function wasAbandoned(payment: PaymentOutput): boolean {
  return payment.status === 'failed' || payment.cancelRequestedAt !== null;
}

/** True for an abandoned charge that debited the customer, or that the provider has not yet confirmed as closed. */
export function mayHaveDebited(payment: PaymentOutput): boolean {
  return wasAbandoned(payment) && (payment.chargeReturned || isUnresolved(payment));
}
