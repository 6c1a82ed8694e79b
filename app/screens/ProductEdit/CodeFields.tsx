import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components';
import { useScanProduct } from '@/screens/Products/useScanProduct';

import type { ProductFieldsProps } from './PriceFields';

export function CodeFields({ control, product }: Omit<ProductFieldsProps, 'unit'>): ReactElement {
  const { t } = useTranslation();
  const scanProduct = useScanProduct();
  const { field: barcode } = useController({ control, name: 'barcode' });
  const [saleType, plu] = useWatch({ control, name: ['saleType', 'plu'] });
  // Label scales also print labels for counted goods, so a PLU that such a product has stays editable.
  const hasPlu = saleType === 'weighed' || (saleType === 'counted' && Boolean(plu || product?.plu));

  async function scanBarcode(): Promise<void> {
    const scan = await scanProduct();
    if (scan) {
      barcode.onChange(scan.barcode);
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="barcode"
        label={t('catalog.edit.barcode')}
        placeholder={t('common.optional')}
        keyboardType="ascii-capable"
        autoCapitalize="none"
        autoCorrect={false}
        suffix={<IconButton icon="barcode-scan" color="primaryText" label={t('common.scan')} onPress={scanBarcode} />}
      />
      {hasPlu && (
        <TextField
          control={control}
          name="plu"
          label={t('catalog.edit.plu')}
          placeholder={t('common.optional')}
          hint={t('catalog.edit.pluHint')}
          keyboardType="number-pad"
        />
      )}
    </>
  );
}
