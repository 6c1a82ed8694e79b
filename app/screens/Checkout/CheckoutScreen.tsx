import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { Screen } from '@/components';
import type { TabScreenProps } from '@/navigation';
import { WedgeInput } from '@/screens/Scanner';
import { useAppSelector } from '@/store';
import { selectCart } from '@/store/cart';
import { useEdition } from '@/store/edition';

import { CartBar } from './cart/CartBar';
import { CartSheet } from './cart/CartSheet';
import { HeldCartsSheet } from './cart/HeldCartsSheet';
import { MemberSheet } from './cart/MemberSheet';
import { OrderLabelRow, OrderLabelSheet } from './cart/OrderLabel';
import { CheckoutHeader, type HeaderSheet } from './CheckoutHeader';
import { CheckoutNotices } from './CheckoutNotices';
import { AmountSheet } from './entry/AmountSheet';
import { useProductEntry } from './entry/useProductEntry';
import { ProductSearch, type ProductSearchHandle } from './grid/ProductSearch';
import { ScanCard } from './grid/ScanCard';
import { usePay } from './usePay';

/** A tap on a tile or a line can move the focus away, so the input takes it back after each change of the lines. */
function CartWedgeInput(props: { isEnabled: boolean; onCode: (code: string) => void }) {
  return <WedgeInput focusKey={useAppSelector((state) => selectCart(state).lines)} {...props} />;
}

/** This component does not select the cart's lines, so adding an item never renders the grid. */
export function CheckoutScreen({ navigation }: TabScreenProps<'Checkout'>) {
  const edition = useEdition();
  const isFocused = useIsFocused();
  const entry = useProductEntry();
  const searchRef = useRef<ProductSearchHandle>(null);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [sheet, setSheet] = useState<HeaderSheet | 'cart' | 'orderLabel' | null>(null);
  const closeSheet = () => setSheet(null);
  const openAmountSheet = useCallback(() => setSheet('amount'), []);
  const openScanner = () => navigation.navigate('CheckoutScanner');
  const pay = usePay(() => {
    closeSheet();
    searchRef.current?.clear();
  });

  return (
    <Screen isScrollable={false} header={<CheckoutHeader onOpen={setSheet} />}>
      <CheckoutNotices />
      <CartWedgeInput
        key={sheet}
        isEnabled={isFocused && !isSearchFocused && !entry.sheet && (sheet === null || sheet === 'cart')}
        onCode={entry.enterCode}
      />
      <ProductSearch
        ref={searchRef}
        onProductPress={entry.enterProduct}
        onCode={entry.enterCode}
        onFocusChange={setIsSearchFocused}
        onScanPress={openScanner}
        onAmountPress={openAmountSheet}
      >
        {edition.scansFirst && <ScanCard onPress={openScanner} />}
        <OrderLabelRow onPress={() => setSheet('orderLabel')} />
      </ProductSearch>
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
