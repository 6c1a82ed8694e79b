import { z } from 'zod';

import type { MemberOutput } from '@/api';
import { getStoreDate, isValidDate, type StoreDate } from '@/utils/dates';
import { allowBlank, buildParsedSchema, buildTextSchema, nameSchema } from '@/utils/formSchemas';
import { isMobilePhone, normalizeDigits, normalizeLicencePlate, normalizePhone } from '@/utils/text';

const LICENCE_PLATE = /^[\u4e00-\u9fff][A-Z](?=.*\d)[A-Z\d]{5,6}$/;
const EARLIEST_BIRTHDAY = '1900-01-01';
const MAX_CARD_NUMBER_LENGTH = 32;
const MAX_LICENCE_PLATE_LENGTH = 16;

/** Parses `19900102`, `1990-1-2`, `1990.1.2` or `1990年1月2日`. */
export function parseBirthday(text: string, today: StoreDate): StoreDate | null {
  const digits = normalizeDigits(text);
  const match = /^(\d{4})(\d{2})(\d{2})$/.exec(digits) ?? /^(\d{4})\D(\d{1,2})\D(\d{1,2})日?$/.exec(digits);
  const date = (match ?? [])
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return isValidDate(date) && date >= EARLIEST_BIRTHDAY && date <= today ? date : null;
}

/** An imported member may have no phone, and can be edited without adding one. */
export function buildMemberSchema(member?: MemberOutput) {
  return z.object({
    name: nameSchema,
    phone: z
      .string()
      .transform(normalizePhone)
      .refine((phone) => isMobilePhone(phone) || (phone === '' && member?.phone === null), 'common.validation.phone'),
    birthday: allowBlank(
      buildParsedSchema((text) => parseBirthday(text, getStoreDate(Date.now())), 'members.form.invalidBirthday')
    ),
    licencePlate: z
      .string()
      .transform(normalizeLicencePlate)
      .pipe(allowBlank(buildTextSchema(MAX_LICENCE_PLATE_LENGTH))),
    cardNumber: allowBlank(buildTextSchema(MAX_CARD_NUMBER_LENGTH)),
  });
}

type MemberFormValues = z.input<ReturnType<typeof buildMemberSchema>>;

/** A new member starts from the `search` that found nobody, if that was a name, a plate or the start of a phone. */
export function getDefaultValues(member: MemberOutput | undefined, search = ''): MemberFormValues {
  const digits = normalizePhone(search);
  const plate = normalizeLicencePlate(search);
  return {
    name: member?.name ?? (/\d/.test(digits) ? '' : search.trim()),
    phone: member?.phone ?? (/^1[3-9]\d{3,9}$/.test(digits) ? digits : ''),
    birthday: member?.birthday ?? '',
    licencePlate: member?.licencePlate ?? (LICENCE_PLATE.test(plate) ? plate : ''),
    cardNumber: member?.cardNumber ?? '',
  };
}
