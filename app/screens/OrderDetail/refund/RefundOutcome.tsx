import { useTranslation } from 'react-i18next';

import { type RefundOutput, useErrorCodeMessage } from '@/api';
import { Notice } from '@/components';

import { RefundEffects } from './RefundEffects';

/** What a refund did, or why it has not. */
export function RefundOutcome({ refund }: { refund: RefundOutput }) {
  const { t } = useTranslation();
  const getErrorCodeMessage = useErrorCodeMessage();
  const failedPart = refund.parts.find((part) => part.status === 'failed');
  return (
    <>
      {refund.status !== 'failed' && <RefundEffects effects={refund} />}
      {refund.status === 'pending' && <Notice icon="clock" message={t('orders.refund.pendingMessage')} />}
      {failedPart && <Notice tone="danger" message={getErrorCodeMessage(failedPart.errorCode ?? 'refund_rejected')} />}
    </>
  );
}
