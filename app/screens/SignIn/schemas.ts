import { z } from 'zod';

import { isMobilePhone, normalizeDigits, normalizePhone } from '@/utils/text';

export const phoneSchema = z.string().transform(normalizePhone).refine(isMobilePhone, 'common.validation.phone');

const smsCodeSchema = z
  .string()
  .transform(normalizeDigits)
  .refine((code) => /^\d{6}$/.test(code), 'account.signIn.codeFormat');

export const signInSchema = z.object({ phone: phoneSchema, code: smsCodeSchema });
