import { normalizeDigits } from './text';

const UPC_A_PATTERN = /^\d{12}$/;
const EAN_13_LENGTH = 13;

/** The store's label settings. `layout` has one letter a digit: F prefix, W PLU, E fen, N grams, C check digit. */
export interface ScaleLabelFormat {
  layout: string;
  /** Leading digits that mark a code as a scale label. */
  prefix: string;
}

export interface ScaleLabel {
  plu: number;
  weightGrams: number | null;
  amountCents: number | null;
}

/** Tests the last digit against the GS1 modulo-10 sum, in which the last data digit has weight 3 by default. */
function hasValidCheckDigit(code: string, lastDataWeight: 1 | 3 = 3): boolean {
  const dataDigits = [...code.slice(0, -1)].reverse().map(Number);
  const weightedSum = dataDigits.reduce(
    (total, digit, index) => total + digit * (index % 2 === 0 ? lastDataWeight : 4 - lastDataWeight),
    0
  );
  return (weightedSum + Number(code.slice(-1))) % 10 === 0;
}

/** Returns the key under which a barcode is saved and looked up. Android reports UPC-A as 12 digits and iOS as 13. */
export function normalizeBarcode(text: string): string {
  const code = normalizeDigits(text);
  return UPC_A_PATTERN.test(code) && hasValidCheckDigit(code) ? `0${code}` : code;
}

function readLabelField(code: string, layout: string, letter: string): number | null {
  const startIndex = layout.indexOf(letter);
  return startIndex === -1 ? null : Number(code.slice(startIndex, layout.lastIndexOf(letter) + 1));
}

/** Tests whether `code` has the length and prefix of the store's scale labels, whatever its check digit. */
export function matchesScaleLabelFormat(code: string, { layout, prefix }: ScaleLabelFormat): boolean {
  return /^\d+$/.test(code) && code.length === layout.length && code.startsWith(prefix);
}

/** Parses a label printed by a scale. Returns null when `code` does not match `format` or its check digit is wrong. */
export function parseScaleLabel(code: string, format: ScaleLabelFormat): ScaleLabel | null {
  if (!matchesScaleLabelFormat(code, format)) {
    return null;
  }
  // Vendors do not document from which end an 18-digit label is weighted, so both variants are accepted.
  const isValid = hasValidCheckDigit(code) || (code.length > EAN_13_LENGTH && hasValidCheckDigit(code, 1));
  const plu = readLabelField(code, format.layout, 'W');
  if (!isValid || plu === null) {
    return null;
  }
  return {
    plu,
    weightGrams: readLabelField(code, format.layout, 'N'),
    amountCents: readLabelField(code, format.layout, 'E'),
  };
}
