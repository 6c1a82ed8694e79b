import { formatDateTime } from '@/utils/dates';
import { decodeQuantity, formatQuantity } from '@/utils/quantity';

import { buildBanner, buildRow, buildStoreName, buildTotalRow, joinSections } from './blocks';
import type { KitchenTicket, PrintableSummary, ReceiptContext, ReceiptOptions } from './types';
import { COLUMN_COUNTS, type PaperWidthMm, type PrintBlock } from '../escpos/document';

const TEST_AMOUNT_CENTS = 1250;

function buildPrintTime({ t, printedAtMs }: ReceiptContext): PrintBlock[] {
  return buildRow(t('receipt.printedAt'), formatDateTime(printedAtMs));
}

export function buildKitchenTicket(
  context: ReceiptContext,
  ticket: KitchenTicket,
  { isCopy }: ReceiptOptions = {}
): PrintBlock[] {
  const { t } = context;
  const table = ticket.tableNo ? t('receipt.kitchen.table', { tableNo: ticket.tableNo }) : t('receipt.kitchen.noTable');
  const dishes = ticket.lines.flatMap(({ name, qty, note }): PrintBlock[] => [
    {
      type: 'row',
      label: name || t('receipt.typedAmount'),
      value: `x ${formatQuantity(decodeQuantity(qty))}`,
      isBold: true,
      size: 'tall',
    },
    ...(note ? [{ type: 'text', text: `* ${note}`, size: 'tall', indentColumns: 2 } as const] : []),
  ]);
  return joinSections(
    [
      { type: 'text', text: t('receipt.titles.kitchen'), isCentered: true, isBold: true },
      { type: 'title', text: table },
      ...(isCopy ? [buildBanner(t('receipt.copy'))] : []),
    ],
    dishes,
    [...buildRow(t('receipt.number'), ticket.number), ...buildPrintTime(context)]
  );
}

export function buildSummary(context: ReceiptContext, { title, subtitle, sections }: PrintableSummary): PrintBlock[] {
  return joinSections(
    [
      buildStoreName(context),
      { type: 'text', text: title, isCentered: true, isBold: true },
      ...(subtitle ? [{ type: 'text', text: subtitle, isCentered: true } as const] : []),
    ],
    ...sections.map((section): PrintBlock[] => [
      ...(section.title ? [{ type: 'text', text: section.title, isBold: true } as const] : []),
      ...section.rows.map((row) => ({ type: 'row', ...row } as const)),
    ]),
    buildPrintTime(context)
  );
}

/** The ruler shows whether the paper setting is right, and the sample whether the printer has a Chinese font. */
export function buildTestPage(context: ReceiptContext, paperWidthMm: PaperWidthMm): PrintBlock[] {
  const { t } = context;
  const ruler = Array.from({ length: COLUMN_COUNTS[paperWidthMm] }, (_value, index) => (index + 1) % 10).join('');
  return joinSections(
    [buildStoreName(context), { type: 'text', text: t('receipt.titles.test'), isCentered: true, isBold: true }],
    [
      ...buildRow(t('receipt.test.paperWidth'), `${paperWidthMm} mm`),
      { type: 'text', text: t('receipt.test.rulerHint') },
      { type: 'text', text: ruler },
    ],
    [
      ...buildRow(t('receipt.test.chineseText'), t('receipt.test.chineseSample')),
      buildTotalRow(t('receipt.test.amount'), TEST_AMOUNT_CENTS),
    ],
    buildPrintTime(context)
  );
}
