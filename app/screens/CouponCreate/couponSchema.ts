import { z } from 'zod';

import type { CouponInput, CouponKind } from '@/api';
import { buildDiscountSchema, pointsCostSchema, totalQtySchema } from '@/screens/Marketing/schemas';
import { allowBlank, amountSchema, ignoreField, nameSchema, positiveAmountSchema } from '@/utils/formSchemas';

export function buildCouponSchema(kind: CouponKind, language: string) {
  return z
    .object({
      name: nameSchema,
      amountOff: kind === 'amount_off' ? positiveAmountSchema : ignoreField(null),
      discountPct: kind === 'percent_off' ? buildDiscountSchema(language) : ignoreField(null),
      minSpendCents: allowBlank(amountSchema).transform((cents) => cents ?? 0),
      validFrom: z.string(),
      validTo: z.string(),
      totalQty: totalQtySchema,
      pointsCost: pointsCostSchema,
    })
    .refine(({ validFrom, validTo }) => validFrom <= validTo, { path: ['validTo'], message: 'marketing.invalidEnd' })
    .transform(
      ({ amountOff, discountPct, ...fields }): CouponInput => ({
        ...fields,
        kind,
        value: amountOff ?? discountPct ?? 0,
      })
    );
}
