// These requests bypass RTK Query. It would answer a read with a request that started before the last write, and it
// aborts writes at sign-out, which would hide the 401 that proves a payment was not applied.
import {
  type ApiError,
  getAffectedTopics,
  isClientError,
  isRefusal,
  type OrderOutput,
  toApiError,
  topicsChanged,
} from '@/api';

import type { AppThunk } from '../types';
import type { PaymentRequest, PaymentSession } from './session';
import { paymentSessionRecords, paymentSessionSaved } from './slice';

const CHARGE_NOT_SENT: ApiError = {
  status: null,
  code: 'charge_not_sent',
  message: 'The order has no payment with the clientRef of the unanswered charge',
  details: {},
};

/** Rejects with an ApiError. */
export function postChange<Result>(path: string, body?: object): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      const { data } = await httpClient.post<Result>(path, body);
      dispatch(topicsChanged(getAffectedTopics('orders')));
      return data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}

/** Its errors are not ApiErrors, so a failed read is never mistaken for the refusal of the payment before it. */
export function fetchOrder(orderId: string): AppThunk<Promise<OrderOutput>> {
  return async (_dispatch, _getState, { httpClient }) => {
    const { data } = await httpClient.get<OrderOutput | null>(`/orders/${orderId}`);
    // A captive portal also answers 200.
    if (data?.id !== orderId) {
      throw new Error(`The reply to GET /orders/${orderId} is not that order`);
    }
    return data;
  };
}

/** Unlike reading the order, this makes the server query the provider and enforce the 60 s timeout. */
export function pollPayment(paymentId: string): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { httpClient }) => httpClient.get(`/payments/${paymentId}`);
}

export function saveSession(session: PaymentSession): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    dispatch(paymentSessionSaved(session));
    return paymentSessionRecords.tryWrite(services.storage, session);
  };
}

type Outcome = Pick<PaymentSession, 'order' | 'refusal'>;

/** Only the first attempt of a request has the customer's `code`. */
export type Attempt = { isFirst: true; code?: string } | { isFirst: false };

function sendRequest(request: PaymentRequest, attempt: Attempt): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    if (request.type === 'createOrder') {
      const order = await dispatch(postChange<OrderOutput | null>('/orders', request.body));
      if (order?.clientRef !== request.body.clientRef) {
        throw new Error(`The reply to POST /orders is not the order with clientRef ${request.body.clientRef}`);
      }
      return { order, refusal: null };
    }
    const { orderId, body } = request;
    // A charge is sent once. Sent again later, it could debit a customer who has paid another way or left.
    if (attempt.isFirst || request.type === 'localPayment') {
      await dispatch(
        postChange(`/orders/${orderId}/payments`, attempt.isFirst ? { ...body, code: attempt.code } : body)
      );
    }
    const order = await dispatch(fetchOrder(orderId));
    const wasApplied = order.payments.some((payment) => payment.clientRef === body.clientRef);
    return { order, refusal: wasApplied ? null : CHARGE_NOT_SENT };
  };
}

/** A 401 or a 429 settles a first attempt. After a retry, an earlier attempt may still have been applied. */
function isFinalError(error: unknown, attempt: Attempt): error is ApiError {
  return attempt.isFirst ? isClientError(error) : isRefusal(error);
}

/** Sends the session's request and stores the result. The request stays in the session while its result is unknown. */
export function resolveRequest(session: PaymentSession, attempt: Attempt): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { request, order } = session;
    if (!request) {
      return;
    }
    let outcome: Outcome;
    try {
      outcome = await dispatch(sendRequest(request, attempt));
    } catch (error) {
      if (!isFinalError(error, attempt)) {
        return;
      }
      // A refusal often means that this phone's data is stale, for example because another phone has paid the order.
      dispatch(topicsChanged(getAffectedTopics('orders')));
      outcome = { refusal: error, order: order && (await dispatch(fetchOrder(order.id)).catch(() => order)) };
    }
    await dispatch(saveSession({ ...session, ...outcome, request: null }));
  };
}
