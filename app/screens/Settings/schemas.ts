import { z } from 'zod';

import type { Edition, ScaleLabelLayout } from '@/api';
import { buildTextSchema } from '@/utils/formSchemas';
import { normalizeDigits } from '@/utils/text';

import { storeSetupSchema } from '../StoreSetup/schemas';

const MAX_RECEIPT_TEXT_LENGTH = 200;
const MAX_TERMS_LENGTH = 1000;

export const EDITIONS = ['industry', 'standard'] as const satisfies Edition[];

export const SCALE_LABEL_LAYOUTS = [
  'FFWWWWWNNNNNC',
  'FFWWWWWEEEEEC',
  'FFWWWWWEEEEENNNNNC',
  'FFWWWWWNNNNNEEEEEC',
  'FWWWWWWNNNNNC',
  'FWWWWWWEEEEEC',
  'FWWWWWWEEEEENNNNNC',
  'FWWWWWWNNNNNEEEEEC',
] as const satisfies ScaleLabelLayout[];

export const profileSchema = storeSetupSchema.omit({ ownerName: true }).extend({ edition: z.enum(EDITIONS) });

export const receiptSchema = z.object({
  receiptHeader: buildTextSchema(MAX_RECEIPT_TEXT_LENGTH),
  receiptFooter: buildTextSchema(MAX_RECEIPT_TEXT_LENGTH),
});

export const prepaymentTermsSchema = z.object({ prepaymentTerms: buildTextSchema(MAX_TERMS_LENGTH) });

export const scaleLabelSchema = z.object({
  scaleLabelLayout: z.enum(SCALE_LABEL_LAYOUTS).nullable(),
  scaleLabelPrefix: z
    .string()
    .transform(normalizeDigits)
    .refine((prefix) => /^\d{1,2}$/.test(prefix), 'account.settings.scaleLabels.prefixFormat'),
});

export const reportEmailSchema = z.object({
  reportEmail: z
    .string()
    .transform((text) => normalizeDigits(text) || null)
    .pipe(z.email('account.settings.reportEmail.format').nullable()),
});
