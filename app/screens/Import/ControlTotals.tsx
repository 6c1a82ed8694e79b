import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow } from '@/components';
import { groupThousands } from '@/utils/fixedPoint';
import { formatMoney } from '@/utils/money';

import type { ImportOutput } from './importApi';

/** The totals of the accepted rows, for the owner to compare with the old system. */
export function ControlTotals({ output }: { output: ImportOutput }): ReactElement {
  const { t } = useTranslation();
  const formatCount = (count: number): string => groupThousands(String(count));
  return (
    <Card>
      <DetailRow label={t('imports.totals.rows')} value={formatCount(output.rowCount)} />
      {'totalBalanceCents' in output ? (
        <>
          <DetailRow label={t('imports.totals.members')} value={formatCount(output.acceptedRowCount)} isEmphasized />
          <DetailRow label={t('imports.totals.balance')} value={formatMoney(output.totalBalanceCents)} isEmphasized />
          <DetailRow label={t('imports.totals.bonus')} value={formatMoney(output.totalBonusCents)} />
          <DetailRow label={t('imports.totals.points')} value={formatCount(output.totalPoints)} />
          {output.totalDebtCents > 0 && (
            <DetailRow label={t('imports.totals.debt')} value={formatMoney(output.totalDebtCents)} />
          )}
        </>
      ) : (
        <>
          <DetailRow label={t('imports.totals.products')} value={formatCount(output.acceptedRowCount)} isEmphasized />
          <DetailRow label={t('imports.totals.categories')} value={formatCount(output.categoryCount)} />
          <DetailRow label={t('imports.totals.stock')} value={groupThousands(output.totalStock)} />
          <DetailRow label={t('imports.totals.prices')} value={formatMoney(output.totalPriceCents)} />
        </>
      )}
    </Card>
  );
}
