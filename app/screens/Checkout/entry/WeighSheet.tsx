import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, Card, Keypad, Row, Text } from '@/components';
import { spacing } from '@/config/theme';
import { useScale } from '@/hardware';
import type { CatalogProduct } from '@/store/catalog';
import { formatMoney } from '@/utils/money';
import { calculateLineCents } from '@/utils/pricing';
import {
  convertGramsToQuantity,
  convertWeighedPrice,
  formatWeight,
  JIN_UNIT,
  KILOGRAM_UNIT,
  parseQuantity,
} from '@/utils/quantity';

import { formatUnitPrice } from '../labels';
import { ProductPhoto } from '../ProductPhoto';
import { ScaleConnectionBadge, ScaleReadingStatus } from './ScaleStatus';

const MAX_WEIGHT_INTEGER_DIGITS = 5;

interface WeighSheetProps {
  product: CatalogProduct;
  /** Defaults to the list price. */
  unitPriceCents?: number;
  confirmLabel?: string;
  onConfirm: (qtyThousandths: number) => void;
  onClose: () => void;
}

/** Takes a weight in the product's unit, from the paired scale or the keypad. */
export function WeighSheet({
  product,
  unitPriceCents = product.priceCents,
  confirmLabel,
  onConfirm,
  onClose,
}: WeighSheetProps) {
  const { t } = useTranslation();
  const scale = useScale();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [text, setText] = useState('');
  const isTyping = prefersTyping || !scale.isPaired;
  const { unit } = product;
  const otherUnit = unit === JIN_UNIT ? KILOGRAM_UNIT : JIN_UNIT;

  const liveGrams = scale.reading && 'weightGrams' in scale.reading ? scale.reading.weightGrams : null;
  const liveText = liveGrams === null ? '–.–––' : formatWeight(convertGramsToQuantity(liveGrams, unit));
  const qtyThousandths = isTyping ? parseQuantity(text) ?? 0 : convertGramsToQuantity(scale.sellableGrams ?? 0, unit);

  const weight = (
    <Row gap={spacing.xs} accessible style={styles.weight}>
      <Text variant={isTyping ? 'heading' : 'amount'} style={isTyping && styles.typedWeight}>
        {isTyping ? text || '0' : liveText}
      </Text>
      <Text variant="large">{unit}</Text>
    </Row>
  );
  const amount = <Text variant="heading">{formatMoney(calculateLineCents({ qtyThousandths, unitPriceCents }))}</Text>;

  return (
    <BottomSheet
      isVisible
      title={t('checkout.weigh.title')}
      onClose={onClose}
      footer={
        <Row>
          {scale.isPaired && (
            <Button
              variant="secondary"
              label={t(isTyping ? 'checkout.weigh.useScale' : 'checkout.weigh.typeWeight')}
              onPress={() => setPrefersTyping(!isTyping)}
            />
          )}
          <Button
            label={confirmLabel ?? t('checkout.addLine')}
            isDisabled={qtyThousandths === 0}
            onPress={() => {
              onClose();
              onConfirm(qtyThousandths);
            }}
            style={styles.fill}
          />
        </Row>
      }
    >
      <Row gap={spacing.md}>
        <ProductPhoto product={product} />
        <View style={styles.fill}>
          <Text weight="bold" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption" color="muted">
            {t('checkout.weigh.equivalentPrice', {
              price: formatUnitPrice(unitPriceCents, unit),
              otherPrice: formatUnitPrice(convertWeighedPrice(unitPriceCents, unit, otherUnit), otherUnit),
            })}
          </Text>
        </View>
        <ScaleConnectionBadge scale={scale} />
      </Row>
      {isTyping ? (
        <>
          <Row style={styles.spread}>
            {weight}
            {amount}
          </Row>
          <Keypad value={text} onChange={setText} decimalPlaces={3} maxIntegerDigits={MAX_WEIGHT_INTEGER_DIGITS} />
        </>
      ) : (
        <>
          <Card style={styles.liveCard}>
            {weight}
            <ScaleReadingStatus scale={scale} />
          </Card>
          <Row style={styles.spread}>
            <Text color="muted">{t('checkout.weigh.amount')}</Text>
            {amount}
          </Row>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', padding: spacing.xs },
  liveCard: { alignItems: 'center', paddingVertical: spacing.xl },
  weight: { alignItems: 'baseline' },
  typedWeight: { fontSize: 40, lineHeight: 48 },
});
