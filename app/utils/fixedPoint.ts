import { normalizeDigits } from './text';

const DECIMAL_PATTERN = /^(\d*)(?:\.(\d*))?$/;

/** Parses an unsigned decimal into units of 10^-decimalCount. Returns null for other text or for more decimals. */
export function parseFixedPoint(text: string, decimalCount: number): number | null {
  const [, whole = '', fraction = ''] = DECIMAL_PATTERN.exec(normalizeDigits(text)) ?? [];
  if (whole + fraction === '' || fraction.length > decimalCount) {
    return null;
  }
  const value = Number(whole + fraction.padEnd(decimalCount, '0'));
  return Number.isSafeInteger(value) ? value : null;
}

/** Formats an integer in units of 10^-decimalCount with exactly `decimalCount` decimals. */
export function formatFixedPoint(value: number, decimalCount: number): string {
  const digits = String(Math.abs(value)).padStart(decimalCount + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** `12.50` becomes `12.5` and `12.00` becomes `12`. `decimal` must contain a decimal point. */
export function trimTrailingZeros(decimal: string): string {
  return decimal.replace(/\.?0*$/, '');
}

/** Inserts a comma between groups of three integer digits. */
export function groupThousands(decimal: string | number): string {
  return String(decimal).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Returns value × numerator ÷ denominator for non-negative integers, rounded half up. */
export function multiplyByRatio(value: number, numerator: number, denominator: number): number {
  // The product of two valid inputs can exceed 2^53.
  const doubledProduct = BigInt(value) * BigInt(numerator) * BigInt(2);
  return Number((doubledProduct + BigInt(denominator)) / BigInt(denominator * 2));
}

export function sumIntegers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
