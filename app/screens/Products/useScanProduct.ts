import { useTranslation } from 'react-i18next';

import { useScanCode } from '@/screens/Scanner';
import { useAppDispatch } from '@/store';
import { type CatalogProduct, selectProductByBarcode } from '@/store/catalog';
import { normalizeBarcode } from '@/utils/barcodes';

interface ProductScan {
  barcode: string;
  /** Undefined when no product has the barcode. */
  product: CatalogProduct | undefined;
}

/** Returns a function that opens the scanner and resolves to null if it is closed without a code. */
export function useScanProduct(): () => Promise<ProductScan | null> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scanCode = useScanCode();
  return async () => {
    const code = await scanCode({ title: t('catalog.scan.title'), hint: t('catalog.scan.hint') });
    return code === null
      ? null
      : dispatch((_dispatch, getState) => ({
          barcode: normalizeBarcode(code),
          product: selectProductByBarcode(getState(), code),
        }));
  };
}
