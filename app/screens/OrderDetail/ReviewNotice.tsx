import { useTranslation } from 'react-i18next';

import { type OrderOutput, useReviewOrderMutation } from '@/api';
import { Notice, SubmitButton } from '@/components';

export function ReviewNotice({ order }: { order: OrderOutput }) {
  const { t } = useTranslation();
  const [reviewOrder, { error, isLoading }] = useReviewOrderMutation();
  const reasons = (order.reviewReasons ?? []).map((reason) => t(`orders.review.reasons.${reason}`));
  return (
    <>
      <Notice tone="info" icon="eye-check" message={reasons.join('\n')} />
      <SubmitButton
        variant="secondary"
        label={t('orders.review.markOne')}
        error={error}
        isLoading={isLoading}
        onPress={() => reviewOrder({ orderId: order.id })}
      />
    </>
  );
}
