import { formatFixedPoint, parseFixedPoint, trimTrailingZeros } from '@/utils/fixedPoint';
import { allowBlank, buildIntegerSchema, buildParsedSchema } from '@/utils/formSchemas';

export const MAX_POINTS = 100_000_000;

export const visitCountSchema = buildIntegerSchema(1, 9999, 'marketing.plans.invalidVisits');
export const totalQtySchema = buildIntegerSchema(1, 1_000_000, 'marketing.coupons.invalidTotalQty');
export const pointsCostSchema = allowBlank(buildIntegerSchema(1, MAX_POINTS, 'members.points.invalid'));

function parseChineseDiscount(text: string): number | null {
  const tenths = parseFixedPoint(text, 1);
  if (tenths === null) {
    return null;
  }
  // Shopkeepers also write 8.8折 as 88折. Since 10折 is the full price, that form starts at 11.
  const payablePct = tenths > 100 && tenths % 10 === 0 ? tenths / 10 : tenths;
  return 100 - payablePct;
}

/** Returns the percentage taken off. Chinese states what remains to pay, so `9.5` there equals `5` in English. */
export function parseDiscount(text: string, language: string): number | null {
  const discountPct = language.startsWith('zh') ? parseChineseDiscount(text) : parseFixedPoint(text, 0);
  return discountPct !== null && discountPct >= 1 && discountPct <= 99 ? discountPct : null;
}

/** The inverse of `parseDiscount`. */
export function formatDiscountInput(discountPct: number | null | undefined, language: string): string {
  if (!discountPct) {
    return '';
  }
  return language.startsWith('zh') ? trimTrailingZeros(formatFixedPoint(100 - discountPct, 1)) : String(discountPct);
}

export function buildDiscountSchema(language: string) {
  return buildParsedSchema((text) => parseDiscount(text, language), 'marketing.discount.invalid');
}
