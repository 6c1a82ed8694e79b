import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderOutput } from '@/api';
import { useConfirm } from '@/components';
import { hasCashPayment, usePrinter } from '@/hardware';
import { useSession } from '@/store';
import type { Cart } from '@/store/cart';

import { useKitchenTicket } from '../Checkout/useKitchenTicket';

export type ReceiptState =
  | { status: 'idle' | 'unpaired' | 'printing' | 'printed' }
  | { status: 'failed'; message: string };

/** Prints a restaurant's kitchen ticket and, if the store prints automatically, the receipt. `print` prints it again. */
export function useReceipt(order: OrderOutput, cart?: Cart | null) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isPaired, openDrawer, printOrder } = usePrinter();
  const { printUnsentLines } = useKitchenTicket();
  const { store } = useSession();
  const [receipt, setReceipt] = useState<ReceiptState>({ status: isPaired ? 'idle' : 'unpaired' });
  const isOnScreen = useRef(true);

  async function print(): Promise<void> {
    setReceipt({ status: 'printing' });
    const result = await printOrder(order, { isCopy: receipt.status === 'printed' });
    setReceipt(result);
    // The next sale does not wait for the printer, so a failure can arrive after this view has closed.
    if (result.status === 'failed' && !isOnScreen.current) {
      const title = t('payment.success.printFailedFor', { number: order.number });
      if (await confirm({ title, message: result.message, confirmLabel: t('payment.success.reprint') })) {
        await print();
      }
    }
  }

  const printAutomatically = useEffectEvent(() => {
    if (isPaired && store.autoPrint) {
      void print();
    } else if (hasCashPayment(order)) {
      void openDrawer();
    }
    if (cart) {
      void printUnsentLines(cart, order.number);
    }
  });

  useEffect(() => {
    isOnScreen.current = true;
    printAutomatically();
    return () => {
      isOnScreen.current = false;
    };
  }, []);

  return { receipt, print };
}
