import { z } from 'zod';

import type { Industry } from '@/api';

const MAX_NAME_LENGTH = 100;

export const INDUSTRIES = [
  'retail',
  'convenience',
  'restaurant',
  'salon',
  'produce',
  'auto',
] as const satisfies Industry[];

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'common.validation.required')
  .max(MAX_NAME_LENGTH, 'common.validation.tooLong');

export const storeSetupSchema = z.object({
  name: nameSchema,
  industry: z.enum(INDUSTRIES, 'account.setup.industryRequired'),
});
