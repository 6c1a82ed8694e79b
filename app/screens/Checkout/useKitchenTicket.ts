import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import { usePrinter } from '@/hardware';
import { useAppDispatch } from '@/store';
import { type Cart, type CartLine, kitchenTicketPrinted } from '@/store/cart';
import { useEdition } from '@/store/edition';
import { formatQuantity } from '@/utils/quantity';

/** The lines with the quantity that is not on a kitchen ticket yet. */
export function listUnsentLines({ lines }: Cart): CartLine[] {
  return lines
    .map((line) => ({ ...line, qtyThousandths: line.qtyThousandths - line.sentQtyThousandths }))
    .filter(({ qtyThousandths }) => qtyThousandths > 0);
}

interface KitchenTicket {
  isAvailable: boolean;
  /** Prints what was added since the last ticket. Does nothing without a printer or outside the restaurant edition. */
  printUnsentLines: (cart: Cart, orderNumber?: string) => Promise<void>;
  printAllLines: (cart: Cart) => Promise<void>;
}

export function useKitchenTicket(): KitchenTicket {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const printer = usePrinter();
  const isAvailable = useEdition().hasTables && printer.isPaired;

  async function printLines(cart: Cart, lines: CartLine[], orderNumber?: string): Promise<void> {
    if (!isAvailable || lines.length === 0) {
      return;
    }
    const result = await printer.printKitchenTicket({
      number: orderNumber,
      tableNo: cart.tableNo,
      lines: lines.map(({ name, note, qtyThousandths }) => ({ name, note, qty: formatQuantity(qtyThousandths) })),
    });
    if (result.status === 'printed') {
      dispatch(kitchenTicketPrinted(cart));
      showToast(t('checkout.kitchen.printed'));
    } else if (result.status === 'failed' && orderNumber) {
      // A paid order has no cart left to print from, so a toast would lose the ticket.
      const title = t('checkout.kitchen.failedFor', { number: orderNumber });
      if (await confirm({ title, message: result.message, confirmLabel: t('payment.success.reprint') })) {
        await printLines(cart, lines, orderNumber);
      }
    } else if (result.status === 'failed') {
      showToast(t('checkout.kitchen.failed', { reason: result.message }), 'danger');
    }
  }

  return {
    isAvailable,
    printUnsentLines: (cart, orderNumber) => printLines(cart, listUnsentLines(cart), orderNumber),
    printAllLines: (cart) => printLines(cart, cart.lines),
  };
}
