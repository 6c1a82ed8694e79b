import { normalizeDigits } from './text';

export type ScanToPayMethod = 'wechat' | 'alipay' | 'bestpay';

export interface PaymentCode {
  method: ScanToPayMethod;
  code: string;
}

const CODE_FORMATS: readonly { method: ScanToPayMethod; pattern: RegExp }[] = [
  { method: 'wechat', pattern: /^1[0-5]\d{16}$/ },
  { method: 'alipay', pattern: /^(2[5-9]|30)\d{14,22}$/ },
  { method: 'bestpay', pattern: /^51\d{14,28}$/ },
];

/**
 * Classifies a customer's payment code by prefix and length, or returns null for an unsupported code.
 * An 18-digit scale label can match the Alipay format, so only the payment flow calls this.
 */
export function classifyPaymentCode(text: string): PaymentCode | null {
  const code = normalizeDigits(text);
  const format = CODE_FORMATS.find(({ pattern }) => pattern.test(code));
  return format ? { method: format.method, code } : null;
}
