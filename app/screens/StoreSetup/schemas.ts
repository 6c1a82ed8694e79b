import { z } from 'zod';

import type { Industry } from '@/api';
import { allowBlank, nameSchema } from '@/utils/formSchemas';

export const INDUSTRIES = [
  'retail',
  'convenience',
  'restaurant',
  'salon',
  'produce',
  'auto',
] as const satisfies Industry[];

export const storeSetupSchema = z.object({
  name: nameSchema,
  ownerName: allowBlank(nameSchema),
  industry: z.enum(INDUSTRIES, 'account.setup.industryRequired'),
});
