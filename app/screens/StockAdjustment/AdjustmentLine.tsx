import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField, Card, Grid, IconButton, Row, Text, TextField } from '@/components';
import { spacing } from '@/config/theme';
import { ProductPhoto } from '@/screens/Checkout/ProductPhoto';
import { formatStock, formatStockChange } from '@/screens/Products/stockLevels';
import { useAppSelector } from '@/store';
import { selectProductsById } from '@/store/catalog';
import { decodeQuantity, formatQuantity, parseQuantity } from '@/utils/quantity';

import { type AdjustmentType, computeAdjustedStock } from './adjustmentTypes';
import type { AdjustmentControl } from './schemas';

interface AdjustmentLineProps {
  control: AdjustmentControl;
  type: AdjustmentType;
  index: number;
  productId: string;
  onRemove: () => void;
}

export function AdjustmentLine({
  control,
  type,
  index,
  productId,
  onRemove,
}: AdjustmentLineProps): ReactElement | null {
  const { t } = useTranslation();
  const product = useAppSelector((state) => selectProductsById(state).get(productId));
  const qtyThousandths = parseQuantity(useWatch({ control, name: `lines.${index}.qty` }) ?? '');
  if (!product) {
    return null;
  }
  const { name, stock, unit } = product;

  function describeStock(): string {
    if (qtyThousandths === null) {
      return stock === null
        ? t('catalog.stock.startsTracking')
        : t('catalog.stockLevels.sufficient', { stock: formatStock(stock, unit) });
    }
    const stockThousandths = decodeQuantity(stock ?? '0');
    const adjustedThousandths = computeAdjustedStock(type, stockThousandths, qtyThousandths);
    return t(type === 'count' ? 'catalog.stock.countPreview' : 'catalog.stock.preview', {
      before: formatStock(stock ?? '0', unit),
      after: formatStock(formatQuantity(adjustedThousandths), unit),
      difference: formatStockChange(formatQuantity(adjustedThousandths - stockThousandths), unit),
    });
  }

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap={spacing.md}>
        <ProductPhoto product={product} size={44} />
        <View style={styles.summary}>
          <Text weight="bold">{name}</Text>
          <Text variant="caption" color="muted">
            {describeStock()}
          </Text>
        </View>
        <IconButton icon="close" color="muted" label={t('catalog.stock.remove', { name })} onPress={onRemove} />
      </Row>
      <Grid columnCount={type === 'receipt' ? 2 : 1}>
        <TextField
          control={control}
          name={`lines.${index}.qty`}
          label={t(`catalog.stock.${type}.quantity`)}
          suffix={unit}
          keyboardType="decimal-pad"
        />
        {type === 'receipt' && (
          <AmountField
            control={control}
            name={`lines.${index}.unitCostCents`}
            label={t('catalog.stock.unitCost', { unit })}
            placeholder={t('common.optional')}
          />
        )}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { flex: 1, gap: 2 },
});
