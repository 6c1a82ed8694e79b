import { useState } from 'react';

import { useAppNavigation } from '@/navigation';
import type { PaymentSource } from '@/navigation/screens/payment';
import { findOpenCharge, getPhase, wasAbandoned } from '@/store/paymentSession';

import { CashPaymentView } from '../CashPayment';
import { PaymentSuccessView } from '../PaymentSuccess';
import { ChargeFailedView, ChargeSendingView, ChargeWaitingView, PaymentCodeScanner } from '../ScanToPay';
import { LeaveDialog } from './LeaveDialog';
import { MethodsView } from './MethodsView';
import { NotSoldView, UnconfirmedView } from './sessionViews';
import { useLeaveGuard } from './useLeaveGuard';
import { usePaymentFlow } from './usePaymentFlow';

/** Shows the one view that the payment's state calls for, so no stale view can take a second payment. */
export function PaymentFlow({ source, clientRef }: { source: PaymentSource; clientRef: string }) {
  const navigation = useAppNavigation();
  const flow = usePaymentFlow(source, clientRef);
  const { session, submission, step, amountCents, setStep, takePayment } = flow;
  const [dismissedChargeId, setDismissedChargeId] = useState<string>();

  const phase = session && getPhase(session);
  const paidOrder = flow.queuedSale?.order ?? (phase === 'paid' ? session?.order : undefined);
  const isNewOrder = source.type !== 'order' && source.type !== 'session';
  const guard = useLeaveGuard(flow, isNewOrder, Boolean(paidOrder));
  const leaveScreen = () => (source.type === 'cart' ? navigation.popToTop() : navigation.goBack());

  function renderOutcome() {
    const openCharge = findOpenCharge(session?.order ?? null);
    const lastPayment = session?.order?.payments.at(-1);
    if (session && phase === 'unconfirmed') {
      return <UnconfirmedView session={session} onLeave={leaveScreen} />;
    }
    if (session && (phase === 'refused' || phase === 'cancelled')) {
      return <NotSoldView session={session} onLeave={leaveScreen} />;
    }
    if (session && openCharge) {
      return <ChargeWaitingView session={session} charge={openCharge} onLeave={leaveScreen} />;
    }
    if (lastPayment && wasAbandoned(lastPayment) && lastPayment.id !== dismissedChargeId) {
      const dismissCharge = (nextStep: typeof step) => {
        setDismissedChargeId(lastPayment.id);
        setStep(nextStep);
      };
      return (
        <ChargeFailedView
          charge={lastPayment}
          onScanAgain={() => dismissCharge('scan')}
          onChooseMethod={() => dismissCharge('methods')}
        />
      );
    }
    return undefined;
  }

  function renderStep() {
    switch (step) {
      case 'cash':
        return (
          <CashPaymentView
            dueCents={amountCents}
            isSubmitting={submission !== undefined}
            isAvailable={flow.canPayCash}
            onConfirm={(receivedCents) => takePayment({ method: 'cash', receivedCents })}
          />
        );
      case 'scan':
        return <PaymentCodeScanner amountCents={amountCents} onCode={takePayment} onClose={() => setStep('methods')} />;
      case 'methods':
        return <MethodsView flow={flow} />;
    }
  }

  if (paidOrder) {
    return (
      <PaymentSuccessView
        order={paidOrder}
        cart={flow.queuedSale?.cart ?? session?.cart}
        isQueued={flow.queuedSale !== undefined}
        canAutoReturn={isNewOrder}
        onDone={leaveScreen}
      />
    );
  }
  if (submission?.tender?.code) {
    return <ChargeSendingView method={submission.tender.method} amountCents={submission.tender.amountCents} />;
  }
  return (
    <>
      {(!submission && renderOutcome()) || renderStep()}
      {session?.order && <LeaveDialog order={session.order} guard={guard} />}
    </>
  );
}
