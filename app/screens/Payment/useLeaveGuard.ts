import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useErrorMessage } from '@/api';
import { useToast } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useAppDispatch, useAppStore, useIsOnline } from '@/store';
import { cancelOrder, getPhase, selectPaymentSession } from '@/store/paymentSession';

import type { PaymentFlowState } from './usePaymentFlow';

/** Decides what going back does: return one step, cancel an order that nothing was paid on, or ask. */
export function useLeaveGuard(
  { session, submission, step, split, setStep, setSplit }: PaymentFlowState,
  isNewOrder: boolean,
  isFinished: boolean
) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isCancelling, setIsCancelling] = useState(false);
  const phase = session && getPhase(session);

  async function cancelAndLeave(action: NavigationAction, clientRef: string): Promise<void> {
    setIsCancelling(true);
    try {
      await dispatch(cancelOrder(clientRef));
      setBlockedAction(undefined);
      if (selectPaymentSession(store.getState(), clientRef)?.order?.status === 'failed') {
        navigation.dispatch(action);
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
      setBlockedAction(action);
    } finally {
      setIsCancelling(false);
    }
  }

  const isChoosing = phase === undefined || phase === 'due';
  const hasStepToUndo = isChoosing && (step !== 'methods' || split !== undefined);
  // A charge is left only when this phone cannot follow it. Checkout then shows it until it is resolved.
  const isWaiting = submission !== undefined || isCancelling || (phase === 'charging' && isOnline);

  usePreventRemove(!isFinished && (isWaiting || hasStepToUndo || phase === 'due'), ({ data: { action } }) => {
    if (isWaiting) {
      return;
    }
    if (step !== 'methods') {
      setStep('methods');
    } else if (split) {
      setSplit(undefined);
    } else if (isNewOrder && isOnline && session?.order?.paidCents === 0) {
      void cancelAndLeave(action, session.clientRef);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    isAsking: blockedAction !== undefined && phase === 'due',
    isCancelling,
    onStay: () => setBlockedAction(undefined),
    onKeep: () => blockedAction && navigation.dispatch(blockedAction),
    onCancelOrder: () => blockedAction && session && cancelAndLeave(blockedAction, session.clientRef),
  };
}
