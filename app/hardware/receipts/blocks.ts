import type { OrderMemberOutput } from '@/api';
import { formatYuan } from '@/utils/money';

import type { ReceiptContext, ReceiptOptions } from './types';
import type { PrintBlock } from '../escpos/document';

export const RULE: PrintBlock = { type: 'rule' };

/** Returns no block for an absent or empty value. */
export function buildRow(label: string, value: string | null | undefined): PrintBlock[] {
  return value ? [{ type: 'row', label, value }] : [];
}

export function buildAmountRow(label: string, cents: number): PrintBlock[] {
  return buildRow(label, formatYuan(cents));
}

export function buildNonZeroAmountRow(label: string, cents: number): PrintBlock[] {
  return cents === 0 ? [] : buildAmountRow(label, cents);
}

export function buildTotalRow(label: string, cents: number): PrintBlock {
  return { type: 'row', label, value: `¥${formatYuan(cents)}`, isBold: true, size: 'tall' };
}

export function buildIndentedText(text: string | null | undefined): PrintBlock[] {
  return text ? [{ type: 'text', text, indentColumns: 2 }] : [];
}

export function buildBanner(text: string): PrintBlock {
  return { type: 'text', text: `*** ${text} ***`, isCentered: true, isBold: true };
}

/** Joins the non-empty sections with rules. */
export function joinSections(...sections: PrintBlock[][]): PrintBlock[] {
  return sections
    .filter((section) => section.length > 0)
    .flatMap((section, index) => (index === 0 ? section : [RULE, ...section]));
}

function buildCenteredText(text: string): PrintBlock[] {
  return text.trim() ? [{ type: 'text', text: text.trim(), isCentered: true }] : [];
}

export function buildStoreName({ store }: ReceiptContext): PrintBlock {
  return { type: 'title', text: store.name };
}

export function buildHeader(context: ReceiptContext, title: string, { isCopy }: ReceiptOptions): PrintBlock[] {
  return [
    buildStoreName(context),
    ...buildCenteredText(context.store.receiptHeader),
    { type: 'text', text: title, isCentered: true, isBold: true },
    ...(isCopy ? [buildBanner(context.t('receipt.copy'))] : []),
  ];
}

export function buildFooter({ t, store }: ReceiptContext): PrintBlock[] {
  return buildCenteredText(store.receiptFooter.trim() || t('receipt.defaultFooter'));
}

export function buildSignatureLine({ t }: ReceiptContext): PrintBlock[] {
  // The empty line leaves room to write.
  return [{ type: 'text', text: '' }, ...buildRow(t('receipt.signature'), '_'.repeat(18))];
}

export function buildMemberName({ t }: ReceiptContext, name: string, maskedPhone: string | null): PrintBlock[] {
  return buildRow(t('receipt.member'), [name, maskedPhone].filter(Boolean).join(' '));
}

export function buildMemberSection(
  context: ReceiptContext,
  member: OrderMemberOutput | null | undefined,
  { pointsDelta, showsZeroDebt = false }: { pointsDelta: number; showsZeroDebt?: boolean }
): PrintBlock[] {
  if (!member) {
    return [];
  }
  const { t } = context;
  return [
    ...buildMemberName(context, member.name, member.maskedPhone),
    ...buildAmountRow(t('receipt.balance'), member.balanceCents),
    ...(member.debtCents > 0 || showsZeroDebt ? buildAmountRow(t('receipt.debt'), member.debtCents) : []),
    ...(pointsDelta > 0 ? buildRow(t('receipt.pointsEarned'), `+${pointsDelta}`) : []),
    ...(pointsDelta < 0 ? buildRow(t('receipt.pointsReversed'), String(pointsDelta)) : []),
    ...buildRow(t('receipt.points'), String(member.points)),
  ];
}
