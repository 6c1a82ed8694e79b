import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Pill, useConfirm, useToast } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import { cartCleared, cartHeld, selectCart, selectCartLines, selectCartPricing } from '@/store/cart';
import { formatMoney } from '@/utils/money';

import { useKitchenTicket } from '../useKitchenTicket';
import { CartLineRow } from './CartLineRow';
import { CartOptions } from './CartOptions';
import { CartTotals } from './CartTotals';
import { type LineEditor, LineEditorSheet } from './LineEditorSheet';

export function CartSheet({ onClose, onPay }: { onClose: () => void; onPay: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const kitchenTicket = useKitchenTicket();
  const cart = useAppSelector(selectCart);
  const lines = useAppSelector(selectCartLines);
  const { totalCents } = useAppSelector(selectCartPricing);
  const [editing, setEditing] = useState<{ lineId: number; editor: LineEditor } | null>(null);
  const editedLine = lines.find(({ id }) => id === editing?.lineId);
  const isEmpty = lines.length === 0;

  useEffect(() => {
    if (isEmpty) {
      onClose();
    }
  }, [isEmpty, onClose]);

  function holdCart() {
    dispatch(cartHeld(Date.now()));
    showToast(t('checkout.held.done'));
    void kitchenTicket.printUnsentLines(cart);
  }

  async function confirmClearing() {
    const isConfirmed = await confirm({
      title: t('checkout.cart.clearTitle'),
      message: t('checkout.cart.clearMessage'),
      confirmLabel: t('checkout.cart.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(cartCleared());
    }
  }

  return (
    <>
      <BottomSheet
        isVisible
        title={t('checkout.cart.title')}
        onClose={onClose}
        headerActions={
          <>
            <Pill label={t('checkout.cart.hold')} onPress={holdCart} />
            <Pill label={t('checkout.cart.clear')} onPress={confirmClearing} />
            <Pill icon="chevron-down" label={t('common.close')} isIconOnly onPress={onClose} />
          </>
        }
        footer={<Button label={t('checkout.payAmount', { amount: formatMoney(totalCents) })} onPress={onPay} />}
      >
        {lines.map((line) => (
          <CartLineRow key={line.id} line={line} onEdit={(editor) => setEditing({ lineId: line.id, editor })} />
        ))}
        <CartOptions />
        <CartTotals />
      </BottomSheet>
      {editing && editedLine && (
        <LineEditorSheet line={editedLine} editor={editing.editor} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
