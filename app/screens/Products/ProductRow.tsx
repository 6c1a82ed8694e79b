import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Text } from '@/components';
import { ProductPhoto } from '@/screens/Checkout/ProductPhoto';
import { useAppSelector } from '@/store';
import { type CatalogProduct, selectCategories } from '@/store/catalog';
import { joinCaption } from '@/utils/captions';
import { formatMoney } from '@/utils/money';

import { formatStock, getStockLevel, STOCK_LEVEL_COLORS } from './stockLevels';

interface ProductRowProps {
  product: CatalogProduct;
  onPress: (product: CatalogProduct) => void;
}

export const ProductRow = memo(function ProductListRow({ product, onPress }: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const category = useAppSelector((state) => selectCategories(state).find(({ id }) => id === product.categoryId));
  const level = getStockLevel(product);
  const traits = [
    category?.name,
    product.weighed && t('catalog.saleTypes.weighed'),
    product.isService && t('catalog.saleTypes.service'),
    product.barcode,
  ];
  return (
    <ListRow
      leading={<ProductPhoto product={product} />}
      title={product.name}
      badge={product.archived && <Badge tone="neutral" label={t('catalog.products.archived')} />}
      subtitle={joinCaption(traits)}
      value={formatMoney(product.priceCents)}
      detail={
        !product.isService && (
          <Text
            variant="caption"
            weight={level === 'untracked' ? 'regular' : 'bold'}
            color={STOCK_LEVEL_COLORS[level]}
            align="right"
          >
            {t(`catalog.stockLevels.${level}`, { stock: formatStock(product.stock ?? '', product.unit) })}
          </Text>
        )
      }
      onPress={() => onPress(product)}
    />
  );
});
