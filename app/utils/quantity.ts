import { formatFixedPoint, multiplyByRatio, parseFixedPoint, trimTrailingZeros } from './fixedPoint';

/** Quantities are integer thousandths of the product's unit. */
export const THOUSANDTHS_PER_UNIT = 1000;
export const MAX_QTY_THOUSANDTHS = 99_999_999;

export const KILOGRAM_UNIT = 'kg';
export const JIN_UNIT = '斤';

const GRAMS_PER_KILOGRAM = 1000;
const GRAMS_PER_JIN = 500;

/** Parses a typed quantity into thousandths. Returns null unless it has at most 3 decimals and is in 0..99,999.999. */
export function parseQuantity(text: string): number | null {
  const thousandths = parseFixedPoint(text, 3);
  return thousandths !== null && thousandths <= MAX_QTY_THOUSANDTHS ? thousandths : null;
}

/** Converts a decimal string of the API, such as a stock level of `-1.5`, into thousandths. */
export function decodeQuantity(decimal: string): number {
  const isNegative = decimal.startsWith('-');
  const thousandths = parseFixedPoint(isNegative ? decimal.slice(1) : decimal, 3);
  if (thousandths === null) {
    throw new RangeError(`decimal must be a number with at most 3 decimals, got "${decimal}"`);
  }
  return isNegative ? -thousandths : thousandths;
}

/** 1250 becomes `1.25` and 2000 becomes `2`. The API accepts this format. */
export function formatQuantity(thousandths: number): string {
  return trimTrailingZeros(formatWeight(thousandths));
}

/** 1250 becomes `1.250`, as a scale displays it. */
export function formatWeight(thousandths: number): string {
  return formatFixedPoint(thousandths, 3);
}

function getGramsPerUnit(unit: string): number {
  return unit === JIN_UNIT ? GRAMS_PER_JIN : GRAMS_PER_KILOGRAM;
}

/** Converts grams into thousandths of a weighed product's unit, which is kg or 斤. */
export function convertGramsToQuantity(weightGrams: number, unit: string): number {
  return weightGrams * (THOUSANDTHS_PER_UNIT / getGramsPerUnit(unit));
}

/** Converts a price per kg into the price per 斤, or the reverse. */
export function convertWeighedPrice(priceCents: number, fromUnit: string, toUnit: string): number {
  return multiplyByRatio(priceCents, getGramsPerUnit(toUnit), getGramsPerUnit(fromUnit));
}
