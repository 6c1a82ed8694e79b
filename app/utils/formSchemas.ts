import { z } from 'zod';

import { parseFixedPoint } from './fixedPoint';
import { parseMoney } from './money';

const MAX_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 200;

/** Converts a field's text with `parse`, and reports the translation key `message` when that returns null. */
export function buildParsedSchema<Value>(parse: (text: string) => Value | null, message: string) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}

export function buildIntegerSchema(min: number, max: number, message: string) {
  return buildParsedSchema((text) => {
    const value = parseFixedPoint(text, 0);
    return value !== null && value >= min && value <= max ? value : null;
  }, message);
}

/** Converts blank text to null, and any other text with `schema`. */
export function allowBlank<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text): string | null => text.trim() || null)
    .pipe(schema.nullable());
}

export function buildTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, 'common.validation.tooLong');
}

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH).min(1, 'common.validation.required');

export const noteSchema = buildTextSchema(MAX_NOTE_LENGTH);

/** A note that is required. */
export const reasonSchema = noteSchema.min(1, 'common.validation.required');

/** Converts typed yuan to fen. */
export const amountSchema = z
  .string()
  .trim()
  .min(1, 'common.validation.required')
  .pipe(buildParsedSchema(parseMoney, 'common.validation.amount'));

export const positiveAmountSchema = amountSchema.refine((cents) => cents > 0, 'common.validation.amount');

/** For a hidden field: converts any text to `value`. */
export function ignoreField<Value>(value: Value) {
  return z.string().transform(() => value);
}
