import type { PrintBlock } from '@/hardware/escpos/document';
import { encodeDocument } from '@/hardware/escpos/encoder';
import type { ReceiptContext } from '@/hardware/receipts/types';
import { createI18n, type Language } from '@/lang';

import { getPrintedText } from '../bluetooth/parseEscPos';

export const RULE = '-'.repeat(32);
export const MEMBER = {
  id: 'member-1',
  name: 'Wang',
  maskedPhone: '138****8000',
  balanceCents: 3000,
  debtCents: 0,
  points: 120,
};
export const STORE = {
  name: 'Sunrise Fruit',
  receiptHeader: '',
  receiptFooter: '',
  prepaymentTerms: 'Refundable for 7 days.',
};

export function buildReceiptContext(
  overrides: Partial<ReceiptContext> = {},
  language: Language = 'en'
): ReceiptContext {
  const printedAtMs = Date.parse('2026-03-10T12:00:00+08:00');
  return { t: createI18n(language).t, language, store: STORE, separatesLabor: false, printedAtMs, ...overrides };
}

export function printText(blocks: PrintBlock[]): string {
  return getPrintedText(encodeDocument(blocks, { paperWidthMm: 58 }));
}

export function joinLines(...lines: string[]): string {
  return lines.join('\n');
}
