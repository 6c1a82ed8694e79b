import { useTranslation } from 'react-i18next';

import type { OrderOutput, RefundOutput, RefundSelection } from '@/api';
import { AmountDisplay, Button, Dialog } from '@/components';
import { hasCashPart, usePrinter } from '@/hardware';
import { useSession } from '@/store';

import { usePrintAction } from '../usePrintAction';
import { RefundOutcome } from './RefundOutcome';
import { RefundSheet } from './RefundSheet';
import { useRefundSubmission } from './useRefundSubmission';

interface RefundFlowProps {
  order: OrderOutput;
  refunds: RefundOutput[];
  isOpen: boolean;
  onClose: () => void;
}

/** The refund sheet and its result. It stays mounted, so an unanswered request outlives the sheet. */
export function RefundFlow({ order, refunds, isOpen, onClose }: RefundFlowProps) {
  const { t } = useTranslation();
  const { store } = useSession();
  const printer = usePrinter();
  const runPrintJob = usePrintAction();
  const submission = useRefundSubmission(order.id, refunds);
  const { result: refund, unansweredSelection } = submission;

  async function submitRefund(selection: RefundSelection) {
    const createdRefund = await submission.submit(selection);
    if (createdRefund?.status !== 'succeeded' || !printer.isPaired) {
      return;
    }
    if (store.autoPrint) {
      await runPrintJob(() => printer.printRefund(createdRefund, order));
    } else if (hasCashPart(createdRefund)) {
      await printer.openDrawer();
    }
  }

  function closeSheet() {
    if (!submission.isSubmitting) {
      submission.clearError();
      onClose();
    }
  }

  function dismissResult() {
    submission.dismissResult();
    onClose();
  }

  if (refund) {
    return (
      <Dialog
        key="result"
        isVisible
        onClose={dismissResult}
        title={t(`orders.refund.statuses.${refund.status}`)}
        actions={<Button label={t('common.done')} onPress={dismissResult} />}
      >
        <AmountDisplay cents={refund.amountCents} size={36} color={refund.status === 'failed' ? 'muted' : 'text'} />
        <RefundOutcome refund={refund} />
      </Dialog>
    );
  }

  if (isOpen && unansweredSelection) {
    return (
      <Dialog
        key="unanswered"
        isVisible
        onClose={closeSheet}
        title={t('orders.refund.unansweredTitle')}
        message={t('orders.refund.unanswered')}
        actions={
          <>
            <Button
              label={t('common.retry')}
              isLoading={submission.isSubmitting}
              onPress={() => submitRefund(unansweredSelection)}
            />
            <Button variant="secondary" label={t('common.close')} onPress={closeSheet} />
          </>
        }
      />
    );
  }

  return isOpen && <RefundSheet order={order} submission={submission} onConfirm={submitRefund} onClose={closeSheet} />;
}
