import { useTranslation } from 'react-i18next';

import { Card, DetailRow } from '@/components';
import { formatMoney } from '@/utils/money';

export function BalanceReturnCalculation({ balanceCents, bonusCents }: { balanceCents: number; bonusCents: number }) {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow label={t('members.detail.balance')} value={formatMoney(balanceCents)} />
      <DetailRow label={t('members.balanceReturn.bonus')} value={formatMoney(-bonusCents)} />
      <DetailRow
        label={t('members.balanceReturn.refundable')}
        value={formatMoney(balanceCents - bonusCents)}
        isEmphasized
      />
    </Card>
  );
}
