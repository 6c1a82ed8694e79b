import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Grid, ListGroup, ListRow, Notice, SwitchField, TextField } from '@/components';
import { useAppNavigation } from '@/navigation';
import { formatStock, getStockLevel, STOCK_LEVEL_COLORS } from '@/screens/Products/stockLevels';

import type { ProductFieldsProps } from './PriceFields';

export function StockFields({ control, unit, product }: ProductFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [saleType, isSwitchOn] = useWatch({ control, name: ['saleType', 'tracksStock'] });
  const isService = saleType === 'service';
  const tracksStock = isSwitchOn && !isService;
  const savedStock = product && product.stock !== null ? formatStock(product.stock, product.unit) : undefined;
  const quantityProps = { control, suffix: unit, keyboardType: 'decimal-pad', placeholder: '0' } as const;

  return (
    <>
      {!isService && (
        <ListGroup>
          <SwitchField
            control={control}
            name="tracksStock"
            label={t('catalog.edit.trackStock')}
            hint={t('catalog.edit.trackStockHint')}
          />
          {product && savedStock && (
            <ListRow
              title={t('catalog.stock.current')}
              subtitle={t('catalog.edit.stockActions')}
              value={savedStock}
              valueColor={STOCK_LEVEL_COLORS[getStockLevel(product)]}
              hasChevron
              onPress={() => navigation.navigate('StockHistory', { productId: product.id })}
            />
          )}
        </ListGroup>
      )}
      {savedStock && !tracksStock && <Notice message={t('catalog.edit.stopTracking', { stock: savedStock })} />}
      {savedStock && tracksStock && unit !== product?.unit && <Notice message={t('catalog.edit.unitChanged')} />}
      {tracksStock && (
        <Grid columnCount={savedStock ? 1 : 2}>
          {!savedStock && <TextField name="initialStock" label={t('catalog.edit.initialStock')} {...quantityProps} />}
          <TextField name="lowStockThreshold" label={t('catalog.edit.lowStockThreshold')} {...quantityProps} />
        </Grid>
      )}
    </>
  );
}
