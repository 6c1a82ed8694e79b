import type { TFunction } from 'i18next';

import type { StoreOutput } from '@/api';

export interface ReceiptContext {
  t: TFunction;
  language: string;
  store: Pick<StoreOutput, 'name' | 'receiptHeader' | 'receiptFooter' | 'prepaymentTerms'>;
  /** Lists service lines as labor and the others as parts. */
  separatesLabor: boolean;
  printedAtMs: number;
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
