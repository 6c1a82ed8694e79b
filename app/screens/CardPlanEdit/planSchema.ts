import { z } from 'zod';

import type { CardPlanOutput, CardPlanType } from '@/api';
import type { PlanTerms } from '@/screens/Marketing/marketingText';
import { buildDiscountSchema, formatDiscountInput, visitCountSchema } from '@/screens/Marketing/schemas';
import {
  allowBlank,
  amountSchema,
  buildIntegerSchema,
  ignoreField,
  nameSchema,
  positiveAmountSchema,
} from '@/utils/formSchemas';
import { formatYuan } from '@/utils/money';

const validDaysSchema = allowBlank(buildIntegerSchema(1, 3650, 'marketing.plans.invalidDays'));

/** The fields that the preview shows. Those of the other types are hidden, so their text is ignored. */
function buildTermsSchema(type: CardPlanType, language: string) {
  const isStoredValue = type === 'stored_value';
  return z.object({
    priceCents: isStoredValue ? positiveAmountSchema : amountSchema,
    bonusCents: isStoredValue ? allowBlank(amountSchema).transform((cents) => cents ?? 0) : ignoreField(0),
    discountPct: type === 'discount' ? buildDiscountSchema(language) : ignoreField(null),
    visits: type === 'visit' ? visitCountSchema : ignoreField(null),
    validDays: isStoredValue ? ignoreField(null) : validDaysSchema,
  });
}

export function buildPlanSchema(type: CardPlanType, language: string) {
  return buildTermsSchema(type, language).extend({
    name: nameSchema,
    serviceProductIds: z.array(z.string()).min(type === 'visit' ? 1 : 0),
    isOnSale: z.boolean(),
  });
}

type PlanFormValues = z.input<ReturnType<typeof buildPlanSchema>>;

/** Returns null while a term is missing or invalid. */
export function parsePlanTerms(type: CardPlanType, values: PlanFormValues, language: string): PlanTerms | null {
  const { data } = buildTermsSchema(type, language).safeParse(values);
  return data ? { ...data, type } : null;
}

export function getDefaultValues(plan: CardPlanOutput | undefined, language: string): PlanFormValues {
  return {
    name: plan?.name ?? '',
    priceCents: plan ? formatYuan(plan.priceCents) : '',
    bonusCents: plan ? formatYuan(plan.bonusCents) : '',
    discountPct: formatDiscountInput(plan?.discountPct, language),
    visits: String(plan?.visits ?? ''),
    validDays: String(plan?.validDays ?? ''),
    serviceProductIds: plan?.serviceProductIds ?? [],
    isOnSale: !plan?.retired,
  };
}
