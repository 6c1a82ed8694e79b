// `npm run check:native` bundles this file and runs it on a Hermes VM, which lacks globals that Node.js has.
import { encodeDocument } from '@/hardware/escpos/encoder';
import { buildOrderReceipt } from '@/hardware/receipts/orderReceipt';
import { ScaleFrameParser } from '@/hardware/scale/ScaleFrameParser';
import { createI18n } from '@/lang';
import { normalizeBarcode, parseScaleLabel } from '@/utils/barcodes';
import { formatDateTime, getStoreDate } from '@/utils/dates';
import { amountSchema } from '@/utils/formSchemas';
import { formatMoney, parseMoney } from '@/utils/money';
import { classifyPaymentCode } from '@/utils/paymentCodes';
import { priceCart, type PricingInput } from '@/utils/pricing';
import { decodeQuantity } from '@/utils/quantity';
import { normalizePhone } from '@/utils/text';

import pricingCases from '../../contracts/pricing.json';
import { formatHex, parseHex } from '../bluetooth/bytes';
import { SCALE_VECTORS } from '../bluetooth/scaleVectors';
import { buildOrder } from '../testing/orders';

/** The VM's output function. */
declare function print(message: string): void;

let checkCount = 0;

function assertEqual(name: string, actual: unknown, expected: unknown): void {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) {
    throw new Error(`${name}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`);
  }
  checkCount += 1;
}

function checkPricing(): void {
  for (const { name, cart, expected } of pricingCases.filter((pricingCase) => !pricingCase.expected.error)) {
    const lines = cart.lines.map((line) => ({ ...line, qtyThousandths: decodeQuantity(line.qty) }));
    assertEqual(name, priceCart({ ...cart, lines } as PricingInput).netCents, expected.netCents);
  }
}

function checkScaleFrames(): void {
  for (const [name, hex, expected] of SCALE_VECTORS) {
    assertEqual(name, new ScaleFrameParser().pushBytes(parseHex(hex)), expected);
  }
}

function checkReceipt(): void {
  const store = { name: '鲜果小店😀', receiptHeader: '', receiptFooter: '', prepaymentTerms: '' };
  const context = { t: createI18n('zh-CN').t, language: 'zh-CN', store, separatesLabor: false, printedAtMs: 0 };
  const hex = formatHex(encodeDocument(buildOrderReceipt(context, buildOrder()), { paperWidthMm: 58 }));
  assertEqual('store name in GBK', hex.includes('CF CA B9 FB D0 A1 B5 EA 3F 0A'), true);
  assertEqual('total in GBK', hex.includes(`BA CF BC C6 ${'20 '.repeat(21)}A3 A4 31 32 2E 35 30 0A`), true);
}

function checkTextAndDates(): void {
  assertEqual('formatMoney', formatMoney(123_450), '¥1,234.50');
  assertEqual('parseMoney', parseMoney('￥１２。５'), 1250);
  assertEqual('amountSchema', amountSchema.parse('12.50'), 1250);
  assertEqual('normalizePhone', normalizePhone('+86 138-0013-8000'), '13800138000');
  assertEqual('getStoreDate', getStoreDate('2026-01-09T23:30:00Z'), '2026-01-10');
  assertEqual('formatDateTime', formatDateTime('2026-01-10T07:30:00.123456+08:00'), '2026-01-10 07:30');
}

function checkCodes(): void {
  const label = parseScaleLabel('2000123004563', { layout: 'FFWWWWWNNNNNC', prefix: '20' });
  assertEqual('parseScaleLabel', label?.weightGrams, 456);
  assertEqual('normalizeBarcode', normalizeBarcode('050000463916'), '0050000463916');
  assertEqual('classifyPaymentCode', classifyPaymentCode('134567890123456780')?.method, 'wechat');
}

checkPricing();
checkScaleFrames();
checkReceipt();
checkTextAndDates();
checkCodes();
print(`${checkCount} checks passed`);
