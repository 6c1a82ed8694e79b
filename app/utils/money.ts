import { formatFixedPoint, groupThousands, parseFixedPoint, trimTrailingZeros } from './fixedPoint';
import { normalizeDigits } from './text';

export const MAX_AMOUNT_CENTS = 100_000_000;

const MINUS_SIGN = '−';
const GROUPED_AMOUNT = /^\d{1,3}(,\d{3})+(\.\d*)?$/;

/** 123450 becomes `1234.50`: ASCII with no symbol or grouping, for input fields and receipts. */
export function formatYuan(cents: number): string {
  return formatFixedPoint(cents, 2);
}

/** 123450 becomes `¥1,234.50` and -470 becomes `−¥4.70`. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? MINUS_SIGN : ''}¥${groupThousands(formatYuan(Math.abs(cents)))}`;
}

/** Like `formatMoney`, with `+` before a positive amount. */
export function formatSignedMoney(cents: number): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

/** Like `formatMoney`, without the decimals of whole yuan: 5000 becomes `¥50`. */
export function formatShortMoney(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** Parses typed yuan into fen. Returns null unless `text` has at most 2 decimals and is in 0..MAX_AMOUNT_CENTS. */
export function parseMoney(text: string): number | null {
  const amount = normalizeDigits(text).replace(/^[¥￥]/, '');
  // A comma counts only as a thousands separator, so that `12,50` is not read as 1250.
  const cents = parseFixedPoint(GROUPED_AMOUNT.test(amount) ? amount.replace(/,/g, '') : amount, 2);
  return cents !== null && cents <= MAX_AMOUNT_CENTS ? cents : null;
}

/** 抹零: the distinct reductions that round `dueCents` down to the jiao and to the yuan, without making it free. */
export function listRoundDownReductions(dueCents: number): number[] {
  return [...new Set([dueCents % 10, dueCents % 100])].filter((cents) => cents > 0 && cents < dueCents);
}

/** Formats the percentage taken off: 5 is `9.5折` in Chinese and `5% off` in English. */
export function formatDiscount(discountPct: number, language: string): string {
  return language.startsWith('zh')
    ? `${trimTrailingZeros(formatFixedPoint(100 - discountPct, 1))}折`
    : `${discountPct}% off`;
}
