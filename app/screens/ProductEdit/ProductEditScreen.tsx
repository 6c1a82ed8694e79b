import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProductQuery } from '@/api';
import { QueryView, Screen, StackHeader } from '@/components';
import type { EditionFeatures } from '@/config/editions';
import type { StackScreenProps } from '@/navigation';
import { useEdition } from '@/store/edition';

import { ProductForm } from './ProductForm';
import { EMPTY_PRODUCT_FORM, type SaleType } from './schemas';

function getDefaultSaleType({ defaultsToWeighed, hasServices }: EditionFeatures): SaleType {
  if (hasServices) {
    return 'service';
  }
  return defaultsToWeighed ? 'weighed' : 'counted';
}

export function ProductEditScreen({ route }: StackScreenProps<'ProductEdit'>): ReactElement {
  const { t } = useTranslation();
  const edition = useEdition();
  const { productId, barcode = '', categoryId = null } = route.params ?? {};
  const query = useGetProductQuery(productId ? { productId } : skipToken);

  if (productId && !query.currentData) {
    return (
      <Screen header={<StackHeader title={t('catalog.edit.title')} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  // Goods with a barcode are packaged, so they are counted in every edition.
  const saleType = barcode ? 'counted' : getDefaultSaleType(edition);
  return (
    <ProductForm
      key={productId}
      product={query.currentData}
      initialValues={{ ...EMPTY_PRODUCT_FORM, barcode, categoryId, saleType }}
    />
  );
}
