const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Converts the full-width digits, letters and punctuation of a Chinese keyboard to ASCII. */
export function convertToHalfWidth(text: string): string {
  return text.replace(FULL_WIDTH_ASCII, (character) =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET)
  );
}

/** Normalizes a typed number or code: half-width characters, no whitespace, and `.` for `。`. */
export function normalizeDigits(text: string): string {
  return convertToHalfWidth(text).replace(/。/g, '.').replace(/\s/g, '');
}

/** Normalizes a typed phone number: no separators and no `+86` or `0086` country code. */
export function normalizePhone(text: string): string {
  return normalizeDigits(text)
    .replace(/-/g, '')
    .replace(/^(\+|00)86/, '');
}

/** Groups a whole or partly typed mobile number as `138 0013 8000`, and returns any other text unchanged. */
export function groupPhoneDigits(text: string): string {
  const groups = /^(1\d{2})(\d{0,4})(\d{0,4})$/.exec(normalizePhone(text));
  return groups ? groups.slice(1).filter(Boolean).join(' ') : text;
}

/** Tests a normalized phone number against the format of mainland China mobile numbers. */
export function isMobilePhone(phone: string): boolean {
  return /^1[3-9]\d{9}$/.test(phone);
}

/** `13800136621` becomes `138****6621`. A missing phone number becomes an empty string. */
export function maskPhone(phone: string | null | undefined): string {
  return (phone ?? '').replace(/^(\d{3})\d{4}(\d{4})$/, '$1****$2');
}

/** Normalizes text for case-insensitive and width-insensitive substring search. */
export function normalizeSearchText(text: string): string {
  return convertToHalfWidth(text).replace(/\s/g, '').toLowerCase();
}

/** `沪a·12345` becomes `沪A12345`. */
export function normalizeLicencePlate(text: string): string {
  return normalizeDigits(text).replace(/[·.-]/g, '').toUpperCase();
}
