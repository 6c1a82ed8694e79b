import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentOutput } from '@/api';
import { ListGroup, ListRow, Notice, PaymentMethodIcon, SectionHeader } from '@/components';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { ClosePaymentSheet } from './ClosePaymentSheet';

export function UnresolvedPayments({ payments }: { payments: PaymentOutput[] }) {
  const { t } = useTranslation();
  const [selectedPayment, setSelectedPayment] = useState<PaymentOutput>();

  return (
    <>
      {payments.length > 0 && (
        <>
          <SectionHeader title={t('orders.accounts.unresolved.title')} />
          <Notice message={t('orders.accounts.unresolved.message')} />
          <ListGroup>
            {payments.map((payment) => (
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
        </>
      )}
      {selectedPayment && <ClosePaymentSheet payment={selectedPayment} onClose={() => setSelectedPayment(undefined)} />}
    </>
  );
}
