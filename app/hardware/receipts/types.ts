import type { TFunction } from 'i18next';

import type { OrderMemberOutput, PaymentMethod, StoreOutput } from '@/api';

export interface ReceiptContext {
  t: TFunction;
  language: string;
  store: Pick<StoreOutput, 'name' | 'receiptHeader' | 'receiptFooter' | 'prepaymentTerms'>;
  /** Lists service lines as labor and the others as parts. */
  separatesLabor: boolean;
  printedAtMs: number;
}

type RefundStatus = 'pending' | 'succeeded' | 'failed';

export interface PrintableRefund {
  amountCents: number;
  pointsDelta: number;
  staffName: string;
  createdAt: string;
  lines: { name: string; qty: string; amountCents: number }[];
  parts: { method: PaymentMethod; status: RefundStatus; amountCents: number; cashCents: number }[];
  member?: OrderMemberOutput | null;
}

export interface KitchenTicket {
  number?: string;
  tableNo?: string | null;
  lines: { name: string; qty: string; note?: string | null }[];
}

export interface PrintableSummary {
  title: string;
  subtitle?: string;
  sections: { title?: string; rows: { label: string; value: string }[] }[];
}

export interface ReceiptOptions {
  isCopy?: boolean;
}
