import type { ProductOutput, Session } from '@/api';

import { resolveScannedCode } from './scannedCodes';
import { buildSession, startAppStore } from '../../../dev/testing';
import { buildProduct, serveCatalog } from '../../../dev/testing/catalog';

const WEIGHT_LAYOUT = 'FFWWWWWNNNNNC';
const AMOUNT_LAYOUT = 'FFWWWWWEEEEEC';
/** PLU 123 with the value 456. */
const LABEL = '2000123004563';

async function resolveCode(
  code: string,
  scaleLabelLayout: Session['store']['scaleLabelLayout'],
  overrides: Partial<ProductOutput> = {}
) {
  const product = buildProduct({ plu: 123, priceCents: 1000, unit: 'kg', weighed: true, ...overrides });
  const { store } = await startAppStore({
    session: buildSession({ store: { scaleLabelLayout } }),
    server: serveCatalog({ products: [product] }),
  });
  return resolveScannedCode(store.getState(), code);
}

describe('resolveScannedCode', () => {
  it.each([
    ['a weight per kg', WEIGHT_LAYOUT, {}, 456, null],
    ['a weight per 斤', WEIGHT_LAYOUT, { unit: '斤' }, 912, null],
    ['a count', WEIGHT_LAYOUT, { weighed: false }, 456_000, null],
    ['the weight from an amount', AMOUNT_LAYOUT, { priceCents: 800 }, 570, 456],
    ['the count from an amount', AMOUNT_LAYOUT, { weighed: false, priceCents: 152 }, 3000, 456],
  ] as const)('reads %s', async (_description, layout, overrides, qtyThousandths, labelCents) => {
    expect(await resolveCode(LABEL, layout, overrides)).toMatchObject({ type: 'label', qtyThousandths, labelCents });
  });

  it.each([
    ['an exact barcode before a label', LABEL, WEIGHT_LAYOUT, { barcode: LABEL }, 'product'],
    ['a label in a store without a layout', LABEL, null, {}, 'unknown'],
    ['a wrong check digit', '2000123004564', WEIGHT_LAYOUT, {}, 'invalidLabel'],
    ['a label with weight 0', '2000123000008', WEIGHT_LAYOUT, {}, 'invalidLabel'],
    ['an amount label for a free product', LABEL, AMOUNT_LAYOUT, { priceCents: 0 }, 'invalidLabel'],
    ['a PLU without a product', LABEL, WEIGHT_LAYOUT, { plu: 124 }, 'unknownPlu'],
    ['the label of an archived product', LABEL, WEIGHT_LAYOUT, { archived: true }, 'archived'],
    ['a label that resembles an Alipay code', '260012300456005707', 'FFWWWWWNNNNNEEEEEC', {}, 'label'],
  ] as const)('classifies %s', async (_description, code, layout, overrides, expected) => {
    expect((await resolveCode(code, layout, overrides)).type).toBe(expected);
  });
});
