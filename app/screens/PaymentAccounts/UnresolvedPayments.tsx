import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedListResult, PaymentOutput, UnresolvedPaymentPage } from '@/api';
import { ErrorNotice, ListGroup, ListRow, Notice, PaymentMethodIcon, SectionHeader, TextButton } from '@/components';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { ClosePaymentSheet } from './ClosePaymentSheet';

export function UnresolvedPayments({ list }: { list: PagedListResult<UnresolvedPaymentPage> }) {
  const { t } = useTranslation();
  const [selectedPayment, setSelectedPayment] = useState<PaymentOutput>();

  return (
    <>
      <ErrorNotice error={list.error} onRetry={list.refetch} />
      {list.items.length > 0 && (
        <>
          <SectionHeader title={t('orders.accounts.unresolved.title')} />
          <Notice message={t('orders.accounts.unresolved.message')} />
          <ListGroup>
            {list.items.map((payment) => (
              <ListRow
                key={payment.id}
                leading={<PaymentMethodIcon method={payment.method} />}
                title={t(`common.methods.${payment.method}`)}
                subtitle={formatDateTime(payment.createdAt)}
                value={formatMoney(payment.amountCents)}
                hasChevron
                onPress={() => setSelectedPayment(payment)}
              />
            ))}
          </ListGroup>
          {list.hasMore && <TextButton label={t('orders.showMore')} onPress={list.loadMore} />}
        </>
      )}
      {selectedPayment && <ClosePaymentSheet payment={selectedPayment} onClose={() => setSelectedPayment(undefined)} />}
    </>
  );
}
