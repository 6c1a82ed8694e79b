import type { MemberPage, ProductPage } from '@/api';
import { TOKEN_KEY } from '@/store/auth/tokenStorage';

import type { PreviewPhone } from '../createPreviewPhone';
import { requestJson } from '../devServer';

export interface SampleCode {
  label: string;
  code: string;
}

const SAMPLE_COUNT = 4;

export const UNKNOWN_BARCODE: SampleCode = { label: 'Unknown product', code: '6921168509256' };

/** The fake providers choose the outcome from the last digit. */
export const PAYMENT_CODES: SampleCode[] = [
  { label: 'WeChat Pay succeeds', code: '134567890123456780' },
  { label: 'Alipay succeeds', code: '284567890123456780' },
  { label: 'Bestpay succeeds', code: '514567890123456780' },
  { label: 'Payment fails', code: '134567890123456781' },
  { label: 'Password, then success', code: '134567890123456782' },
  { label: 'Never confirms', code: '134567890123456783' },
  { label: 'Provider unreachable', code: '134567890123456784' },
  { label: 'Unsupported code', code: '994567890123456780' },
];

/** Lists a few product barcodes and member codes of the signed-in store. */
export async function fetchStoreCodes({ services }: PreviewPhone): Promise<SampleCode[]> {
  const token = await services.secureStorage.getItem(TOKEN_KEY);
  if (!token) {
    return [];
  }
  const [products, members] = await Promise.all([
    requestJson<ProductPage>('/products?limit=200', undefined, token),
    requestJson<MemberPage>(`/members?limit=${SAMPLE_COUNT}`, undefined, token),
  ]);
  const barcodes = products.items.flatMap(({ name, barcode }) => (barcode ? [{ label: name, code: barcode }] : []));
  const memberCodes = members.items.map(({ name, code }) => ({ label: `Member ${name}`, code }));
  return [...barcodes.slice(0, SAMPLE_COUNT), ...memberCodes];
}
