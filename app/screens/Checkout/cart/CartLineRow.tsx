import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, IconCircle, Pill, Row, Stepper, Text, Touchable } from '@/components';
import { spacing } from '@/config/theme';
import { useAppDispatch, useAppSelector } from '@/store';
import {
  type CartLine,
  getUnitPriceCents,
  lineEdited,
  lineRemoved,
  selectInsufficientStock,
  selectLineCents,
} from '@/store/cart';
import { formatMoney } from '@/utils/money';
import { formatQuantity, formatWeight, MAX_QTY_THOUSANDTHS, THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import { formatUnitPrice } from '../labels';
import { ProductPhoto } from '../ProductPhoto';
import { CartLineExtras } from './CartLineExtras';
import type { LineEditor } from './LineEditorSheet';

export function CartLineRow({ line, onEdit }: { line: CartLine; onEdit: (editor: LineEditor) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: lineId, name, product, qtyThousandths } = line;
  const lineCents = useAppSelector((state) => selectLineCents(state, lineId));
  const stockThousandths = useAppSelector((state) => product && selectInsufficientStock(state, product));

  function stepQuantity(changeThousandths: number) {
    const edit = { qtyThousandths: qtyThousandths + changeThousandths };
    dispatch(edit.qtyThousandths > 0 ? lineEdited({ lineId, edit }) : lineRemoved(lineId));
  }

  return (
    <Card role="listitem" aria-label={name} style={styles.card}>
      <Row style={styles.row}>
        <Touchable aria-label={t('checkout.line.edit', { name })} onPress={() => onEdit('details')} style={styles.main}>
          {product ? <ProductPhoto product={product} /> : <IconCircle icon="calculator" tone="neutral" size={52} />}
          <View style={styles.text}>
            <Text weight="bold" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {formatUnitPrice(getUnitPriceCents(line), product?.unit)}{' '}
              <Icon name="pencil-outline" size={13} color="muted" />
            </Text>
            {product && line.customPriceCents !== null && <Badge tone="info" label={t('checkout.line.priceEdited')} />}
            {product?.archived && <Badge tone="danger" label={t('checkout.line.archived')} />}
            {stockThousandths !== null && (
              <Badge
                tone="warning"
                label={t('checkout.line.stockShort', { stock: formatQuantity(stockThousandths) })}
              />
            )}
          </View>
        </Touchable>
        <View style={styles.end}>
          <Text variant="large">{formatMoney(lineCents)}</Text>
          {product?.weighed ? (
            <Pill
              icon="scale"
              label={`${formatWeight(qtyThousandths)} ${product.unit}`}
              onPress={() => onEdit('weight')}
            />
          ) : (
            <Stepper
              name={name}
              value={formatQuantity(qtyThousandths)}
              canIncrease={qtyThousandths + THOUSANDTHS_PER_UNIT <= MAX_QTY_THOUSANDTHS}
              onDecrease={() => stepQuantity(-THOUSANDTHS_PER_UNIT)}
              onIncrease={() => stepQuantity(THOUSANDTHS_PER_UNIT)}
              onValuePress={() => onEdit('details')}
            />
          )}
        </View>
      </Row>
      <CartLineExtras line={line} onEdit={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  // The amount and quantity move below the name when they would leave it less than its basis.
  row: { flexWrap: 'wrap', rowGap: 0 },
  main: {
    flexGrow: 1,
    flexBasis: 175,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  end: { marginLeft: 'auto', alignItems: 'flex-end', paddingTop: spacing.xs },
});
