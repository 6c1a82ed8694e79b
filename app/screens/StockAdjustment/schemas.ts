import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { allowBlank, amountSchema, buildParsedSchema, noteSchema } from '@/utils/formSchemas';
import { formatQuantity, parseQuantity } from '@/utils/quantity';

import type { AdjustmentType } from './adjustmentTypes';

export const MAX_LINE_COUNT = 500;

function buildSchema(parseLineQuantity: (text: string) => number | null) {
  return z.object({
    reason: noteSchema,
    lines: z.array(
      z.object({
        productId: z.string(),
        qty: buildParsedSchema(parseLineQuantity, 'common.validation.quantity').transform(formatQuantity),
        unitCostCents: allowBlank(amountSchema),
      })
    ),
  });
}

const positiveSchema = buildSchema((text) => parseQuantity(text) || null);

/** Only a count may be 0. */
export const ADJUSTMENT_SCHEMAS: Record<AdjustmentType, typeof positiveSchema> = {
  receipt: positiveSchema,
  count: buildSchema(parseQuantity),
  waste: positiveSchema,
};

export type AdjustmentValues = z.input<typeof positiveSchema>;
export type AdjustmentControl = Control<AdjustmentValues, unknown, z.output<typeof positiveSchema>>;
