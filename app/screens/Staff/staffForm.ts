import { z } from 'zod';

import type { Permission, StaffOutput } from '@/api';
import { nameSchema } from '@/utils/formSchemas';

import { phoneSchema } from '../SignIn/schemas';

export const PERMISSIONS = ['refund', 'editPrice', 'viewReports', 'adjustPoints'] as const satisfies Permission[];

export const staffSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  permissions: z
    .record(z.enum(PERMISSIONS), z.boolean())
    .transform((switches) => PERMISSIONS.filter((permission) => switches[permission])),
});

export function buildStaffValues(staff?: StaffOutput): z.input<typeof staffSchema> {
  const switches = PERMISSIONS.map((permission) => [permission, staff?.permissions.includes(permission) ?? false]);
  return { name: staff?.name ?? '', phone: staff?.phone ?? '', permissions: Object.fromEntries(switches) };
}
