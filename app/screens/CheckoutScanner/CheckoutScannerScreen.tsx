import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { CartBar } from '@/screens/Checkout/cart/CartBar';
import { CartSheet } from '@/screens/Checkout/cart/CartSheet';
import { useProductEntry } from '@/screens/Checkout/entry/useProductEntry';
import { formatUnitPrice } from '@/screens/Checkout/labels';
import { ProductPhoto } from '@/screens/Checkout/ProductPhoto';
import { usePay } from '@/screens/Checkout/usePay';
import { ScannerView } from '@/screens/Scanner';
import { useAppSelector } from '@/store';
import { getUnitPriceCents, selectLastAddedLine } from '@/store/cart';
import { formatQuantity } from '@/utils/quantity';

function LastAddedLine() {
  const line = useAppSelector(selectLastAddedLine);
  return (
    line?.product && (
      <ListRow
        role="status"
        leading={<ProductPhoto product={line.product} size={40} />}
        title={line.name}
        subtitle={formatUnitPrice(getUnitPriceCents(line), line.product.unit)}
        value={`× ${formatQuantity(line.qtyThousandths)}`}
      />
    )
  );
}

/** Stays open and adds each scanned product at once. */
export function CheckoutScannerScreen() {
  const { t } = useTranslation();
  const entry = useProductEntry();
  const [isCartOpen, setIsCartOpen] = useState(false);
  const closeCart = () => setIsCartOpen(false);
  const pay = usePay(closeCart);

  return (
    <>
      <ScannerView
        title={t('checkout.scan.title')}
        hint={t('checkout.scan.hint')}
        placeholder={t('checkout.scan.typeBarcode')}
        isPaused={isCartOpen || entry.sheet !== null}
        onCode={entry.enterCode}
        footer={
          <>
            <LastAddedLine />
            <CartBar onOpen={() => setIsCartOpen(true)} onPay={pay} />
          </>
        }
      />
      {isCartOpen && <CartSheet onClose={closeCart} onPay={pay} />}
      {entry.sheet}
    </>
  );
}
