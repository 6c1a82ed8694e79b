import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Text } from '@/components';
import { makeStyles, radius, spacing } from '@/config/theme';
import { useAppSelector } from '@/store';
import { selectAvailableStock, selectCartQuantity } from '@/store/cart';
import type { CatalogProduct } from '@/store/catalog';
import { formatMoney } from '@/utils/money';
import { formatQuantity } from '@/utils/quantity';

import { formatUnitPrice } from '../labels';
import { ProductPhoto } from '../ProductPhoto';

/** A longer price does not fit a tile at body size. */
const MAX_PRICE_LENGTH = 9;

interface ProductTileProps {
  product: CatalogProduct;
  onPress: (product: CatalogProduct) => void;
}

export const ProductTile = memo(function ProductTileContent({ product, onPress }: ProductTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const qtyThousandths = useAppSelector((state) => selectCartQuantity(state, product.id));
  const quantity = qtyThousandths > 0 ? formatQuantity(qtyThousandths) : null;
  const isOutOfStock = useAppSelector((state) => (selectAvailableStock(state, product) ?? 1) <= 0);
  const price = formatMoney(product.priceCents);
  const label = [
    product.name,
    formatUnitPrice(product.priceCents, product.unit),
    isOutOfStock && t('checkout.tile.soldOut'),
    quantity && t('checkout.tile.inCart', { quantity }),
  ];

  return (
    <Card
      aria-label={label.filter(Boolean).join(', ')}
      isSelected={quantity !== null}
      onPress={() => onPress(product)}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <ProductPhoto product={product} size={58} isFrameless />
        {isOutOfStock && (
          <View style={styles.stockBadge}>
            <Badge tone="warning" label={t('checkout.tile.soldOut')} />
          </View>
        )}
      </View>
      <Text variant="small" weight="bold" numberOfLines={2} style={styles.name}>
        {product.name}
      </Text>
      <View style={styles.price}>
        <Text variant={price.length > MAX_PRICE_LENGTH ? 'caption' : 'body'} weight="bold">
          {price}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          /{product.unit}
        </Text>
      </View>
      {quantity && (
        <View style={styles.quantity}>
          <Text variant="small" weight="bold" color="onPrimary" align="center">
            {quantity}
          </Text>
        </View>
      )}
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tile: { flexGrow: 1, paddingHorizontal: 9, paddingVertical: spacing.gap },
  picture: { alignItems: 'center', marginBottom: spacing.xs },
  stockBadge: { position: 'absolute', bottom: -2 },
  name: { flexGrow: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  quantity: {
    position: 'absolute',
    top: 5,
    right: 5,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
