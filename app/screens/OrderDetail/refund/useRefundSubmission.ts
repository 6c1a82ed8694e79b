import { useState } from 'react';

import { isRefusal, type RefundOutput, type RefundSelection, useRefundOrderMutation } from '@/api';
import { useClientRef } from '@/store';

export interface RefundSubmission {
  /** The refund that the clerk has yet to see. After a lost reply it is found among the order's refunds. */
  result?: RefundOutput;
  /** A selection that may have been refunded. Until it is answered, `submit` sends it again and nothing else. */
  unansweredSelection?: RefundSelection;
  isSubmitting: boolean;
  error: unknown;
  submit: (selection: RefundSelection) => Promise<RefundOutput | undefined>;
  clearError: () => void;
  dismissResult: () => void;
}

export function useRefundSubmission(orderId: string, refunds: RefundOutput[]): RefundSubmission {
  const [refundOrder, { data, error, isLoading, reset }] = useRefundOrderMutation();
  const { clientRef: currentClientRef, sendOnce, renewClientRef } = useClientRef(`refund/${orderId}`);
  const [unansweredSelection, setUnansweredSelection] = useState<RefundSelection>();
  const listedRefund = refunds.find(({ clientRef }) => clientRef !== null && clientRef === currentClientRef);

  async function submit(newSelection: RefundSelection) {
    const selection = unansweredSelection ?? newSelection;
    const reply = await sendOnce((clientRef) =>
      refundOrder({ orderId, orderRefundInput: { ...selection, clientRef } })
    );
    setUnansweredSelection(reply.error && !isRefusal(reply.error) ? selection : undefined);
    return reply.data;
  }

  function dismissResult() {
    reset();
    renewClientRef();
    setUnansweredSelection(undefined);
  }

  return {
    result: isLoading ? undefined : data ?? listedRefund,
    unansweredSelection,
    isSubmitting: isLoading,
    error,
    submit,
    clearError: reset,
    dismissResult,
  };
}
