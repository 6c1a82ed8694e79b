import type { OrderOutput } from '@/api';
import { sumIntegers } from '@/utils/fixedPoint';

import { selectSession } from '../auth/selectors';
import { cartsSold } from '../cart';
import type { AppThunk } from '../types';
import { buildQueuedOrder, type CashSale } from './buildQueuedOrder';
import { queuedOrderRecords, queuedOrderSaved, selectQueuedOrder } from './slice';

/** Completes the open cart as a cash sale without a request. If the write fails, it rejects and the cart is kept. */
export function queueCashSale(sale: CashSale): AppThunk<Promise<OrderOutput>> {
  return async (dispatch, getState, { services }) => {
    const session = selectSession(getState());
    if (!session) {
      throw new Error('queueCashSale requires a session');
    }
    const queued = buildQueuedOrder(getState(), session, sale, new Date().toISOString());
    const paidCents = sumIntegers(sale.payments.map((payment) => payment.amountCents));
    if (paidCents !== queued.order.totalCents) {
      throw new RangeError(`payments sum to ${paidCents}, but the cart's totalCents is ${queued.order.totalCents}`);
    }
    await queuedOrderRecords.write(services.storage, queued);
    dispatch(queuedOrderSaved(queued));
    dispatch(cartsSold([queued.cartUuid]));
    return queued.order;
  };
}

/** Returns a rejected order to the upload queue. */
export function retryQueuedOrder(clientRef: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const rejected = selectQueuedOrder(getState(), clientRef);
    if (rejected?.error) {
      const queued = { ...rejected, error: null };
      await queuedOrderRecords.tryWrite(services.storage, queued);
      dispatch(queuedOrderSaved(queued));
    }
  };
}
