import { useTranslation } from 'react-i18next';

import type { OrderOutput } from '@/api';
import { Card, DetailRow } from '@/components';
import { groupThousands } from '@/utils/fixedPoint';
import { formatMoney, formatSignedMoney } from '@/utils/money';

export function PaidOrderCard({ order }: { order: OrderOutput }) {
  const { t } = useTranslation();
  const { member, payments, lines } = order;
  const showsDebt = order.kind === 'debt_settlement' || payments.some(({ method }) => method === 'on_account');
  const visitsByCard = new Map(lines.filter((line) => line.memberCardId).map((line) => [line.memberCardId, line]));
  return (
    <Card>
      {payments
        .filter(({ succeededAt }) => succeededAt !== null)
        .map(({ id, method, amountCents }) => (
          <DetailRow key={id} label={t(`common.methods.${method}`)} value={formatMoney(amountCents)} />
        ))}
      {order.kind === 'card' && <DetailRow label={t('payment.kinds.card')} value={order.planName ?? ''} />}
      {order.topupBonusCents > 0 && (
        <DetailRow
          label={t('payment.success.bonus')}
          value={formatSignedMoney(order.topupBonusCents)}
          valueColor="success"
          isEmphasized
        />
      )}
      {member && (
        <DetailRow
          label={t('payment.success.member')}
          value={`${member.name} · ${t('payment.balance', { balance: formatMoney(member.balanceCents) })}`}
        />
      )}
      {member && showsDebt && <DetailRow label={t('payment.success.debt')} value={formatMoney(member.debtCents)} />}
      {[...visitsByCard.values()].map(({ id, cardName, remainingVisits }) => (
        <DetailRow
          key={id}
          label={cardName ?? ''}
          value={t('payment.success.visitsLeft', { count: remainingVisits ?? 0 })}
        />
      ))}
      {order.pointsEarned > 0 && (
        <DetailRow
          label={t('payment.success.points')}
          value={`+${groupThousands(order.pointsEarned)}`}
          valueColor="success"
          isEmphasized
        />
      )}
      <DetailRow label={t('payment.success.number')} value={order.number} />
    </Card>
  );
}
