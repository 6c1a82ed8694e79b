import { v4 as generateUuid } from 'uuid';

import type { OrderInput, OrderOutput, PaymentAmountInput } from '@/api';

import { selectSession } from '../auth/selectors';
import { type Cart, cartReturned, cartsSold, refreshCartPricing } from '../cart';
import type { AppThunk, RootState } from '../types';
import { fetchOrder, postChange, resolveRequest, saveSession } from './requests';
import { findOpenCharge, getPhase, type PaymentRequest, type PaymentSession } from './session';
import {
  paymentSessionLocked,
  paymentSessionRecords,
  paymentSessionRemoved,
  paymentSessionSaved,
  paymentSessionUnlocked,
  selectIsPaymentBusy,
  selectPaymentSession,
} from './slice';

/** A payment to take. Scan-to-pay methods have the customer's `code`. */
export type Tender = PaymentAmountInput & { code?: string };

type Command = AppThunk<Promise<void>>;

/** Ignores `command` while another one runs for the session, which makes a double tap harmless. */
function runExclusively(clientRef: string, command: Command): Command {
  return async (dispatch, getState) => {
    if (selectIsPaymentBusy(getState(), clientRef)) {
      return;
    }
    dispatch(paymentSessionLocked(clientRef));
    try {
      await dispatch(command);
    } finally {
      dispatch(paymentSessionUnlocked(clientRef));
    }
  };
}

function createSession(state: RootState, clientRef: string, totalCents: number): PaymentSession {
  const signedIn = selectSession(state);
  if (!signedIn) {
    throw new Error(`Payment session ${clientRef} requires a signed-in staff member`);
  }
  const owner = { storeId: signedIn.store.id, staffId: signedIn.staff.id };
  return {
    ...owner,
    clientRef,
    totalCents,
    startedAtMs: Date.now(),
    cart: null,
    order: null,
    request: null,
    requestedAtMs: null,
    refusal: null,
  };
}

/** Stores the request before it is sent. If the write fails, it rejects and nothing is sent. */
function storeRequest(session: PaymentSession, request: PaymentRequest): AppThunk<Promise<PaymentSession>> {
  return async (dispatch, _getState, { services }) => {
    const unconfirmed = { ...session, request, requestedAtMs: Date.now(), refusal: null };
    await paymentSessionRecords.write(services.storage, unconfirmed);
    dispatch(paymentSessionSaved(unconfirmed));
    return unconfirmed;
  };
}

function sendTender(clientRef: string, { code, ...payment }: Tender): Command {
  return async (dispatch, getState) => {
    const session = selectPaymentSession(getState(), clientRef);
    if (session?.order && getPhase(session) === 'due') {
      const request: PaymentRequest = {
        type: code ? 'scanPayment' : 'localPayment',
        orderId: session.order.id,
        body: { ...payment, clientRef: generateUuid() },
      };
      await dispatch(resolveRequest(await dispatch(storeRequest(session, request)), { isFirst: true, code }));
    }
  };
}

interface NewOrder {
  order: Omit<OrderInput, 'payments'> & { totalCents: number };
  /** The open cart, if the order was made from it. */
  cart: Cart | null;
  tenders: Tender[];
}

/** Creates an order together with its local payments, all or nothing, and then sends its scan-to-pay charge. */
export function submitOrder({ order, cart, tenders }: NewOrder): Command {
  const { clientRef, totalCents } = order;
  return runExclusively(clientRef, async (dispatch, getState) => {
    if (selectPaymentSession(getState(), clientRef)) {
      return;
    }
    const body = { ...order, payments: tenders.filter(({ code }) => !code) };
    const session = await dispatch(
      storeRequest({ ...createSession(getState(), clientRef, totalCents), cart }, { type: 'createOrder', body })
    );
    if (cart) {
      // From here on the session owns the cart, so it cannot be sold a second time while the result is unknown.
      dispatch(cartsSold([cart.uuid]));
    }
    await dispatch(resolveRequest(session, { isFirst: true }));
    const charge = tenders.find(({ code }) => code);
    if (charge) {
      await dispatch(sendTender(clientRef, charge));
    }
  });
}

/** Adds payments to the session's order, one after the other, while the order needs one and none is refused. */
export function submitTenders(clientRef: string, tenders: Tender[]): Command {
  return runExclusively(clientRef, async (dispatch, getState) => {
    for (const tender of tenders) {
      await dispatch(sendTender(clientRef, tender));
      if (selectPaymentSession(getState(), clientRef)?.refusal) {
        return;
      }
    }
  });
}

export function retryRequest(clientRef: string): Command {
  return runExclusively(clientRef, async (dispatch, getState) => {
    const session = selectPaymentSession(getState(), clientRef);
    if (session) {
      await dispatch(resolveRequest(session, { isFirst: false }));
    }
  });
}

/** Posts a cancel and then reloads the order, even after a refusal: the customer may have paid in the meantime. */
function cancelAndReload(clientRef: string, getPath: (order: OrderOutput) => string | undefined): Command {
  return runExclusively(clientRef, async (dispatch, getState) => {
    const session = selectPaymentSession(getState(), clientRef);
    const path = session?.order && !session.request && getPath(session.order);
    if (!session?.order || !path) {
      return;
    }
    const [result] = await Promise.allSettled([dispatch(postChange(path))]);
    const reloaded = { ...session, order: await dispatch(fetchOrder(session.order.id)), refusal: null };
    await dispatch(saveSession(reloaded));
    if (result.status === 'rejected' && getPhase(reloaded) === getPhase(session)) {
      throw result.reason;
    }
  });
}

export function cancelCharge(clientRef: string): Command {
  return cancelAndReload(clientRef, (order) => {
    const charge = findOpenCharge(order);
    return charge && `/payments/${charge.id}/cancel`;
  });
}

export function cancelOrder(clientRef: string): Command {
  return cancelAndReload(clientRef, (order) => `/orders/${order.id}/cancel`);
}

/** Starts collecting an order that already exists, unless this phone has a session for it. */
export function resumeOrder(order: OrderOutput): Command {
  return async (dispatch, getState) => {
    if (!selectPaymentSession(getState(), order.clientRef)) {
      await dispatch(saveSession({ ...createSession(getState(), order.clientRef, order.totalCents), order }));
    }
  };
}

/** Forgets a session whose outcome is final, and gives back the cart if nothing was sold. Any other session is kept. */
export function closeSession(clientRef: string): Command {
  return async (dispatch, getState, { services }) => {
    const session = selectPaymentSession(getState(), clientRef);
    const phase = session && getPhase(session);
    if (!session || (phase !== 'paid' && phase !== 'refused' && phase !== 'cancelled')) {
      return;
    }
    dispatch(paymentSessionRemoved(clientRef));
    const removal = paymentSessionRecords.tryRemove(services.storage, session);
    if (session.cart && phase !== 'paid') {
      dispatch(cartReturned({ cart: session.cart, now: Date.now() }));
      await dispatch(refreshCartPricing());
    }
    await removal;
  };
}
