import { useDeferredValue, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchBox } from '@/components';
import { useAppStore } from '@/store';
import { resolveScannedCode } from '@/store/cart';
import { type CatalogProduct, searchProducts, selectSellableProducts } from '@/store/catalog';
import { normalizeDigits } from '@/utils/text';

import { ProductBrowser } from './ProductBrowser';

const TRAILING_BARCODE = /\d{8,}$/;

export interface ProductSearchHandle {
  clear: () => void;
}

interface ResultsProps {
  onProductPress: (product: CatalogProduct) => void;
  onAmountPress: () => void;
  /** Shown above the grid while there is no query. */
  children: ReactNode;
}

interface ProductSearchProps extends ResultsProps {
  ref: Ref<ProductSearchHandle>;
  onCode: (code: string) => void;
  onFocusChange: (isFocused: boolean) => void;
  onScanPress: () => void;
}

/** Follows `searchText` in an interruptible render, so a keystroke never waits for the grid. */
function DeferredResults({ searchText, children, ...browserProps }: ResultsProps & { searchText: string }) {
  const query = useDeferredValue(searchText.trim());
  return (
    <>
      {query === '' && children}
      <ProductBrowser query={query} {...browserProps} />
    </>
  );
}

/** The search box and its results. It owns the text, so that a keystroke renders no other part of the screen. */
export function ProductSearch({ ref, onCode, onFocusChange, onScanPress, ...resultsProps }: ProductSearchProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [searchText, setSearchText] = useState('');
  useImperativeHandle(ref, () => ({ clear: () => setSearchText('') }), []);

  /** Enter adds a scanned code, or the only product that matches. */
  function submitSearch(text: string) {
    const state = store.getState();
    const matches = searchProducts(selectSellableProducts(state), text);
    // A barcode gun appends its digits to whatever was searched for before.
    const trailingBarcode = matches.length === 0 ? TRAILING_BARCODE.exec(normalizeDigits(text))?.[0] : undefined;
    const code = resolveScannedCode(state, text).type === 'unknown' ? trailingBarcode : text;
    if (code) {
      setSearchText('');
      onCode(code);
    } else if (matches.length === 1 && matches[0] && text.trim() !== '') {
      setSearchText('');
      resultsProps.onProductPress(matches[0]);
    }
  }

  return (
    <>
      <SearchBox
        value={searchText}
        placeholder={t('checkout.searchPlaceholder')}
        onChangeText={setSearchText}
        onSubmitEditing={({ nativeEvent }) => submitSearch(nativeEvent.text)}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        onScanPress={onScanPress}
      />
      <DeferredResults searchText={searchText} {...resultsProps} />
    </>
  );
}
