import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SearchBox } from '@/components';
import type { TabScreenProps } from '@/navigation';
import { WedgeInput } from '@/screens/Scanner';
import { useAppSelector, useAppStore } from '@/store';
import { resolveScannedCode, selectCart } from '@/store/cart';
import { searchProducts, selectSellableProducts } from '@/store/catalog';
import { useEdition } from '@/store/edition';
import { normalizeDigits } from '@/utils/text';

import { CartBar } from './cart/CartBar';
import { CartSheet } from './cart/CartSheet';
import { HeldCartsSheet } from './cart/HeldCartsSheet';
import { MemberSheet } from './cart/MemberSheet';
import { OrderLabelRow, OrderLabelSheet } from './cart/OrderLabel';
import { CheckoutHeader, type HeaderSheet } from './CheckoutHeader';
import { CheckoutNotices } from './CheckoutNotices';
import { AmountSheet } from './entry/AmountSheet';
import { useProductEntry } from './entry/useProductEntry';
import { ProductBrowser } from './grid/ProductBrowser';
import { ScanCard } from './grid/ScanCard';
import { usePay } from './usePay';

const TRAILING_BARCODE = /\d{8,}$/;

/** A tap on a tile or a line can move the focus away, so the input takes it back after each change of the lines. */
function CartWedgeInput(props: { isEnabled: boolean; onCode: (code: string) => void }) {
  return <WedgeInput focusKey={useAppSelector((state) => selectCart(state).lines)} {...props} />;
}

/** This component does not select the cart's lines, so adding an item never renders the grid. */
export function CheckoutScreen({ navigation }: TabScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const edition = useEdition();
  const isFocused = useIsFocused();
  const entry = useProductEntry();
  const [searchText, setSearchText] = useState('');
  // The grid follows in an interruptible render, so a keystroke never waits for it.
  const query = useDeferredValue(searchText.trim());
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [sheet, setSheet] = useState<HeaderSheet | 'cart' | 'orderLabel' | null>(null);
  const closeSheet = () => setSheet(null);
  const openAmountSheet = useCallback(() => setSheet('amount'), []);
  const openScanner = () => navigation.navigate('CheckoutScanner');
  const pay = usePay(() => {
    closeSheet();
    setSearchText('');
  });

  /** Enter adds a scanned code, or the only product that matches. */
  function submitSearch(text: string) {
    const state = store.getState();
    const matches = searchProducts(selectSellableProducts(state), text);
    // A barcode gun appends its digits to whatever was searched for before.
    const trailingBarcode = matches.length === 0 ? TRAILING_BARCODE.exec(normalizeDigits(text))?.[0] : undefined;
    const code = resolveScannedCode(state, text).type === 'unknown' ? trailingBarcode : text;
    if (code) {
      setSearchText('');
      void entry.enterCode(code);
    } else if (matches.length === 1 && matches[0] && text.trim() !== '') {
      setSearchText('');
      entry.enterProduct(matches[0]);
    }
  }

  return (
    <Screen isScrollable={false} header={<CheckoutHeader onOpen={setSheet} />}>
      <CheckoutNotices />
      <CartWedgeInput
        key={sheet}
        isEnabled={isFocused && !isSearchFocused && !entry.sheet && (sheet === null || sheet === 'cart')}
        onCode={entry.enterCode}
      />
      <SearchBox
        value={searchText}
        placeholder={t('checkout.searchPlaceholder')}
        onChangeText={setSearchText}
        onSubmitEditing={({ nativeEvent }) => submitSearch(nativeEvent.text)}
        onFocus={() => setIsSearchFocused(true)}
        onBlur={() => setIsSearchFocused(false)}
        onScanPress={openScanner}
      />
      {query === '' && edition.scansFirst && <ScanCard onPress={openScanner} />}
      {query === '' && <OrderLabelRow onPress={() => setSheet('orderLabel')} />}
      <ProductBrowser query={query} onProductPress={entry.enterProduct} onAmountPress={openAmountSheet} />
      <CartBar onOpen={() => setSheet('cart')} onPay={pay} />

      {sheet === 'cart' && <CartSheet onClose={closeSheet} onPay={pay} />}
      {sheet === 'amount' && <AmountSheet onClose={closeSheet} onPay={pay} />}
      {sheet === 'member' && <MemberSheet onClose={closeSheet} />}
      {sheet === 'heldCarts' && <HeldCartsSheet onClose={closeSheet} />}
      {sheet === 'orderLabel' && <OrderLabelSheet onClose={closeSheet} />}
      {entry.sheet}
    </Screen>
  );
}
