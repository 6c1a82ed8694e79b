import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components';
import { multiplyByRatio, sumIntegers } from '@/utils/fixedPoint';
import { formatMoney, parseMoney } from '@/utils/money';
import { parseQuantity, THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import type { AdjustmentControl } from './schemas';

/** The total of the lines that have a cost, to compare with the supplier's delivery note. */
export function ReceiptTotal({ control }: { control: AdjustmentControl }): ReactElement | null {
  const { t } = useTranslation();
  const lineCosts = useWatch({ control, name: 'lines' }).map(({ qty, unitCostCents }) =>
    multiplyByRatio(parseMoney(unitCostCents) ?? 0, parseQuantity(qty) ?? 0, THOUSANDTHS_PER_UNIT)
  );
  const totalCents = sumIntegers(lineCosts);
  return totalCents > 0 ? (
    <DetailRow isEmphasized label={t('catalog.stock.totalCost')} value={formatMoney(totalCents)} />
  ) : null;
}
