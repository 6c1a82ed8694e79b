import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Grid, IconCircle, Row, SectionHeader, Text } from '@/components';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import { ProductPhoto } from '@/screens/Checkout/ProductPhoto';
import { formatStock, getStockLevel, STOCK_LEVEL_COLORS } from '@/screens/Products/stockLevels';
import { ADJUSTMENT_STYLES, ADJUSTMENT_TYPES } from '@/screens/StockAdjustment/adjustmentTypes';
import type { CatalogProduct } from '@/store/catalog';

export function StockSummary({ product }: { product: CatalogProduct }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stock, lowStockThreshold, unit } = product;
  return (
    <View style={styles.summary}>
      <Card>
        <Row gap={spacing.md}>
          <ProductPhoto product={product} size={72} />
          <View style={styles.text}>
            <Text weight="bold">{product.name}</Text>
            <Text variant="heading" color={STOCK_LEVEL_COLORS[getStockLevel(product)]}>
              {stock === null ? t('catalog.stockLevels.untracked') : formatStock(stock, unit)}
            </Text>
            {lowStockThreshold !== null && (
              <Text variant="caption" color="muted">
                {t('catalog.stock.threshold', { stock: formatStock(lowStockThreshold, unit) })}
              </Text>
            )}
          </View>
        </Row>
      </Card>
      <Grid columnCount={ADJUSTMENT_TYPES.length}>
        {ADJUSTMENT_TYPES.map((type) => (
          <Card
            key={type}
            style={styles.action}
            onPress={() => navigation.navigate('StockAdjustment', { type, productId: product.id })}
          >
            <IconCircle {...ADJUSTMENT_STYLES[type]} />
            <Text weight="bold" align="center">
              {t(`catalog.stock.${type}.action`)}
            </Text>
          </Card>
        ))}
      </Grid>
      <SectionHeader title={t('catalog.stock.history')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap, paddingBottom: spacing.gap },
  text: { flex: 1, gap: 2 },
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
});
