import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockEntryOutput, StockEntryType } from '@/api';
import { IconCircle, type IconName, ListRow } from '@/components';
import type { Tone } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import { formatStock, formatStockChange } from '@/screens/Products/stockLevels';
import { ADJUSTMENT_STYLES } from '@/screens/StockAdjustment/adjustmentTypes';
import { joinCaption } from '@/utils/captions';
import { formatTimestamp } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { decodeQuantity } from '@/utils/quantity';

const ENTRY_STYLES: Record<StockEntryType, { icon: IconName; tone: Tone }> = {
  ...ADJUSTMENT_STYLES,
  initial: { icon: 'flag-outline', tone: 'info' },
  sale: { icon: 'cart-outline', tone: 'primary' },
  refund: { icon: 'undo-variant', tone: 'success' },
  tracking_stopped: { icon: 'stop-circle-outline', tone: 'neutral' },
};

export function StockEntryRow({ entry, unit }: { entry: StockEntryOutput; unit: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const { orderId, unitCostCents } = entry;
  const cost = unitCostCents !== null && `${formatMoney(unitCostCents)}/${unit}`;
  const captionLines = [
    [formatTimestamp(entry.createdAt, Date.now(), i18n.language), entry.staffName],
    [cost, entry.reason],
  ].map((parts) => joinCaption(parts));
  return (
    <ListRow
      leading={<IconCircle {...ENTRY_STYLES[entry.type]} />}
      title={t(`catalog.stock.entryTypes.${entry.type}`)}
      subtitle={captionLines.filter(Boolean).join('\n')}
      value={formatStockChange(entry.change, unit)}
      valueColor={decodeQuantity(entry.change) > 0 ? 'success' : 'text'}
      detail={t('catalog.stock.remaining', { stock: formatStock(entry.stock, unit) })}
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
    />
  );
}
