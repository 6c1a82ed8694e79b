import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { type OrderRefundInput, type RefundOutput, type RefundSelection, useRefundOrderMutation } from '@/api';
import { isRefusal } from '@/store/refusals';

export interface RefundSubmission {
  /** A request that may have been applied. Until it is answered, `submit` sends it again and nothing else. */
  unansweredRequest?: OrderRefundInput;
  isSubmitting: boolean;
  error: unknown;
  submit: (selection: RefundSelection) => Promise<RefundOutput | undefined>;
  clearError: () => void;
}

export function useRefundSubmission(orderId: string): RefundSubmission {
  const [refundOrder, { error, isLoading, reset }] = useRefundOrderMutation();
  const [unansweredRequest, setUnansweredRequest] = useState<OrderRefundInput>();

  async function submit(selection: RefundSelection) {
    const request = unansweredRequest ?? { ...selection, clientRef: generateUuid() };
    const result = await refundOrder({ orderId, orderRefundInput: request });
    setUnansweredRequest(result.error && !isRefusal(result.error) ? request : undefined);
    return result.data;
  }

  return { unansweredRequest, isSubmitting: isLoading, error, submit, clearError: reset };
}
