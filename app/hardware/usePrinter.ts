import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BalanceReturnOutput, OrderOutput, RefundOutput } from '@/api';
import { getEditionFeatures } from '@/config/editions';
import { selectSession, useAppStore } from '@/store';
import { selectPairedDevices, selectPrinterSettings } from '@/store/devices';

import type { DeviceFailure } from './bluetooth/errors';
import type { PaperWidthMm, PrintBlock } from './escpos/document';
import { encodeDocument, encodeDrawerPulse } from './escpos/encoder';
import { useDeviceManager } from './HardwareProvider';
import { buildOrderReceipt, hasCashPayment } from './receipts/orderReceipt';
import { buildBalanceReturnReceipt, buildRefundReceipt, hasCashPart } from './receipts/payoutReceipts';
import { buildKitchenTicket, buildSummary, buildTestPage } from './receipts/staffPrintouts';
import type { KitchenTicket, PrintableSummary, ReceiptContext, ReceiptOptions } from './receipts/types';
import { type DeviceStatus, useDeviceStatus } from './useDeviceStatus';

/** `printed` means that the printer accepted every byte. `message` is translated and says what to do. */
export type PrintResult =
  | { status: 'printed' }
  | { status: 'unpaired' }
  | { status: 'failed'; reason: DeviceFailure; message: string };

/** Each function resolves when its job ends, and the job continues if the calling screen closes. */
export interface PrintFunctions {
  printOrder(order: OrderOutput, options?: ReceiptOptions): Promise<PrintResult>;
  printRefund(refund: RefundOutput, order: OrderOutput, options?: ReceiptOptions): Promise<PrintResult>;
  printBalanceReturn(balanceReturn: BalanceReturnOutput, options?: ReceiptOptions): Promise<PrintResult>;
  printKitchenTicket(ticket: KitchenTicket, options?: ReceiptOptions): Promise<PrintResult>;
  printSummary(summary: PrintableSummary): Promise<PrintResult>;
  printTestPage(): Promise<PrintResult>;
  /** For cash that moves while automatic printing is off. A failure is not reported: the drawer visibly stays shut. */
  openDrawer(): Promise<void>;
}

export type Printer = DeviceStatus & PrintFunctions;

type BlockBuilder = (context: ReceiptContext, paperWidthMm: PaperWidthMm) => PrintBlock[];

function usePrintFunctions(): PrintFunctions {
  const { t, i18n } = useTranslation();
  const appStore = useAppStore();
  const { printQueue } = useDeviceManager();

  return useMemo(() => {
    /** The original of a receipt that moves cash opens the drawer, unless `openDrawer` has done so instead. */
    async function printBlocks(buildBlocks: BlockBuilder, movesCash = false, isCopy = false): Promise<PrintResult> {
      const state = appStore.getState();
      const store = selectSession(state)?.store;
      if (!store || !selectPairedDevices(state).printer) {
        return { status: 'unpaired' };
      }
      const { paperWidthMm, isCompatibilityMode } = selectPrinterSettings(state);
      const separatesLabor = getEditionFeatures(store).hasLicencePlates;
      const context = { t, language: i18n.language, store, separatesLabor, printedAtMs: Date.now() };
      const shouldOpenDrawer = movesCash && !isCopy && store.autoPrint;
      const bytes = encodeDocument(buildBlocks(context, paperWidthMm), { paperWidthMm, shouldOpenDrawer });
      const result = await printQueue.enqueueJob({ bytes, isCompatibilityMode });
      return result.status === 'failed' ? { ...result, message: t(`devices.printFailures.${result.reason}`) } : result;
    }

    async function openDrawer(): Promise<void> {
      const state = appStore.getState();
      if (selectPairedDevices(state).printer) {
        const { isCompatibilityMode } = selectPrinterSettings(state);
        await printQueue.enqueueJob({ bytes: encodeDrawerPulse(), isCompatibilityMode });
      }
    }

    return {
      openDrawer,
      printOrder: (order, options) =>
        printBlocks((context) => buildOrderReceipt(context, order, options), hasCashPayment(order), options?.isCopy),
      printRefund: (refund, order, options) =>
        printBlocks(
          (context) => buildRefundReceipt(context, refund, order, options),
          hasCashPart(refund),
          options?.isCopy
        ),
      printBalanceReturn: (balanceReturn, options) =>
        printBlocks(
          (context) => buildBalanceReturnReceipt(context, balanceReturn, options),
          balanceReturn.method === 'cash',
          options?.isCopy
        ),
      printKitchenTicket: (ticket, options) => printBlocks((context) => buildKitchenTicket(context, ticket, options)),
      printSummary: (summary) => printBlocks((context) => buildSummary(context, summary)),
      printTestPage: () => printBlocks(buildTestPage),
    };
  }, [appStore, i18n, printQueue, t]);
}

/** The print functions keep their identity while the status changes, so an effect can depend on them. */
export function usePrinter(): Printer {
  return { ...useDeviceStatus('printer'), ...usePrintFunctions() };
}
