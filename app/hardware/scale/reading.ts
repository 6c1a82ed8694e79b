import { multiplyByRatio } from '@/utils/fixedPoint';

export type ScaleReading = { status: 'stable' | 'unstable'; weightGrams: number } | { status: 'outOfRange' };

/** Grams per unit as a ratio of integers. */
const UNIT_RATIOS: Record<string, [numerator: number, denominator: number]> = {
  g: [1, 1],
  kg: [1000, 1],
  lb: [45_359_237, 100_000],
  // Market catty (市斤), Taiwan catty and Taiwan tael.
  sj: [500, 1],
  tj: [600, 1],
  tl: [75, 2],
};

const VALUE_PATTERN = /^ *([+-]?) *(\d+)(?:\.(\d+))?$/;

/** Converts a frame's value and unit fields to grams, rounded half up. Returns null if either is malformed. */
export function parseWeightGrams(value: string, unit: string): number | null {
  const match = VALUE_PATTERN.exec(value);
  const ratio = UNIT_RATIOS[unit.trim().toLowerCase()];
  if (!match || !ratio) {
    return null;
  }
  const [, sign, integerDigits = '', fractionDigits = ''] = match;
  const [numerator, denominator] = ratio;
  const grams = multiplyByRatio(
    Number(integerDigits + fractionDigits),
    numerator,
    denominator * 10 ** fractionDigits.length
  );
  return sign === '-' && grams > 0 ? -grams : grams;
}

/** Returns the weight if a sale may use it, which requires a stable, positive reading. */
export function getSellableGrams(reading: ScaleReading | null): number | null {
  return reading?.status === 'stable' && reading.weightGrams > 0 ? reading.weightGrams : null;
}
