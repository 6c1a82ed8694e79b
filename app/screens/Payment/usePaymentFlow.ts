import { useEffect, useRef, useState } from 'react';

import { hasErrorCode, type OrderOutput } from '@/api';
import type { PaymentSource } from '@/navigation/screens/payment';
import { useAppDispatch, useAppSelector, useAppStore, useIsOnline } from '@/store';
import { type Cart, selectCart, selectCartPricing } from '@/store/cart';
import { queueCashSale } from '@/store/orderQueue';
import {
  closeSession,
  getPhase,
  selectPaymentSession,
  submitOrder,
  submitTenders,
  type Tender,
} from '@/store/paymentSession';

import { getActiveSplit, getAmountToTender, type Split } from './split';
import { type Bill, type Quote, useBill } from './useBill';

export type Step = 'methods' | 'cash' | 'scan';

interface Submission {
  tender?: Tender;
  /** The bill as it was submitted. The cart is already empty while the request runs. */
  bill: Bill;
}

export type PaymentFlowState = ReturnType<typeof usePaymentFlow>;

/** The clerk's choices up to the submission. Everything after it is in the payment session or the order queue. */
export function usePaymentFlow(source: PaymentSource, clientRef: string) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const session = useAppSelector((state) => selectPaymentSession(state, clientRef));
  const cartTotalCents = useAppSelector(selectCartPricing).totalCents;
  const [step, setStep] = useState<Step>('methods');
  const [chosenSplit, setSplit] = useState<Split>();
  const [quote, setQuote] = useState<Quote>();
  const [submission, setSubmission] = useState<Submission>();
  const [queuedSale, setQueuedSale] = useState<{ order: OrderOutput; cart: Cart }>();
  const [error, setError] = useState<unknown>();
  const isSubmitting = useRef(false);

  const currentBill = useBill(source, session, isOnline ? quote : undefined);
  const bill = submission?.bill ?? currentBill;
  const split = getActiveSplit(chosenSplit, bill);
  const canQueue =
    source.type === 'cart' && bill.draft !== null && bill.memberId === null && bill.totalCents === cartTotalCents;

  useEffect(() => {
    return () => {
      void dispatch(closeSession(clientRef));
    };
  }, [dispatch, clientRef]);

  async function createOrder(draft: NonNullable<Bill['draft']>, tenders: Tender[]): Promise<void> {
    const cart = source.type === 'cart' ? selectCart(store.getState()) : null;
    await dispatch(submitOrder({ order: { ...draft, clientRef, totalCents: bill.totalCents }, cart, tenders }));
    const submitted = selectPaymentSession(store.getState(), clientRef);
    if (submitted && getPhase(submitted) === 'refused') {
      const { refusal } = submitted;
      await dispatch(closeSession(clientRef));
      setError(refusal);
      if (hasErrorCode(refusal, 'price_changed') && typeof refusal.details.totalCents === 'number') {
        setQuote({ totalCents: refusal.details.totalCents, memberId: bill.memberId });
      }
      if (split?.firstTender?.method === 'stored_value') {
        setSplit(undefined);
      }
    }
  }

  async function submitPayments(tenders: Tender[]): Promise<void> {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    setError(undefined);
    setSubmission({ tender: tenders.at(-1), bill });
    try {
      if (canQueue && tenders.every(({ method }) => method === 'cash')) {
        const cart = selectCart(store.getState());
        setQueuedSale({ cart, order: await dispatch(queueCashSale({ clientRef, payments: tenders })) });
      } else if (bill.draft) {
        await createOrder(bill.draft, tenders);
      } else {
        await dispatch(submitTenders(clientRef, tenders));
      }
    } catch (cause) {
      setError(cause);
    } finally {
      isSubmitting.current = false;
      setSubmission(undefined);
      setStep('methods');
    }
  }

  const amountCents = getAmountToTender(split, bill);

  function takePayment(payment: Omit<Tender, 'amountCents'>): void {
    const tender = { ...payment, amountCents };
    if (split && !split.firstTender && !tender.code) {
      setSplit({ ...split, firstTender: tender });
      setStep('methods');
    } else {
      void submitPayments(split?.firstTender ? [split.firstTender, tender] : [tender]);
    }
  }

  return {
    session,
    bill,
    step,
    split,
    amountCents,
    submission,
    queuedSale,
    error: error ?? session?.refusal,
    canPayCash: isOnline || (canQueue && !split?.firstTender),
    canChangeMember: source.type === 'cart' && bill.draft !== null && !split,
    setStep,
    setSplit,
    takePayment,
    completeZeroTotal: () => submitPayments([]),
  };
}
