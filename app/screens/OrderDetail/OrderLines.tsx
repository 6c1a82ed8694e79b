import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderLineOutput, OrderOutput } from '@/api';
import { Badge, DetailRow, ListGroup, ListRow, SectionHeader } from '@/components';
import { spacing } from '@/config/theme';
import { formatLineQuantity, getLineName, getOrderTitle } from '@/screens/Orders/orderLabels';
import { joinCaption } from '@/utils/captions';
import { formatDiscount, formatMoney } from '@/utils/money';
import { decodeQuantity } from '@/utils/quantity';

import { OptionalRows } from './OptionalRows';

function LineRow({ line }: { line: OrderLineOutput }) {
  const { t } = useTranslation();
  const quantity = formatLineQuantity(line, decodeQuantity(line.qty));
  const refundedQty = decodeQuantity(line.refundedQty);
  const refundedLabel = t('orders.detail.refundedQuantity', { quantity: formatLineQuantity(line, refundedQty) });
  return (
    <ListRow
      title={getLineName(t, line)}
      subtitle={joinCaption([
        line.cardName ? quantity : `${quantity} × ${formatMoney(line.unitPriceCents)}`,
        line.cardName,
        line.staffName && t('orders.detail.servedBy', { name: line.staffName }),
        line.note,
      ])}
      value={formatMoney(line.lineCents)}
      detail={refundedQty > 0 && <Badge label={refundedLabel} tone="danger" />}
    />
  );
}

function Totals({ order }: { order: OrderOutput }) {
  const { t, i18n } = useTranslation();
  const formatDeduction = (cents: number) => cents > 0 && formatMoney(-cents);
  const memberDiscount = order.memberDiscountPct > 0 && formatDiscount(order.memberDiscountPct, i18n.language);
  return (
    <View style={styles.totals}>
      <OptionalRows
        rows={[
          [t('orders.detail.subtotal'), order.discountCents > 0 && formatMoney(order.subtotalCents)],
          [
            joinCaption([t('orders.detail.memberDiscount'), memberDiscount]),
            formatDeduction(order.memberDiscountCents),
          ],
          [t('orders.detail.campaignDiscount'), formatDeduction(order.campaignDiscountCents)],
          [
            joinCaption([t('orders.detail.couponDiscount'), order.couponName]),
            formatDeduction(order.couponDiscountCents),
          ],
          [t('orders.detail.manualReduction'), formatDeduction(order.manualReductionCents)],
          [t('orders.detail.topupBonus'), order.topupBonusCents > 0 && formatMoney(order.topupBonusCents)],
        ]}
      />
      <DetailRow label={t('orders.detail.total')} value={formatMoney(order.totalCents)} isEmphasized />
      {order.refundedCents > 0 && (
        <DetailRow label={t('orders.detail.refunded')} value={formatMoney(-order.refundedCents)} valueColor="danger" />
      )}
    </View>
  );
}

export function OrderLines({ order }: { order: OrderOutput }) {
  const { t } = useTranslation();
  const isSale = order.kind === 'sale';
  return (
    <>
      {isSale && (
        <SectionHeader title={t('orders.detail.items')} detail={t('common.itemCount', { count: order.lines.length })} />
      )}
      <ListGroup>
        {!isSale && <ListRow title={getOrderTitle(t, order)} value={formatMoney(order.totalCents)} />}
        {order.lines.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
        <Totals order={order} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { padding: spacing.gap },
});
