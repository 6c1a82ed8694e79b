import { matchesScaleLabelFormat, normalizeBarcode, parseScaleLabel, type ScaleLabel } from '@/utils/barcodes';
import { multiplyByRatio } from '@/utils/fixedPoint';
import { convertGramsToQuantity, MAX_QTY_THOUSANDTHS, THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import { selectSession } from '../auth/selectors';
import { type CatalogProduct, selectProductByBarcode, selectProductByPlu } from '../catalog';
import type { RootState } from '../types';

export interface ScannedLabel {
  type: 'label';
  product: CatalogProduct;
  qtyThousandths: number;
  /** The amount printed on the label, if its layout has one. */
  labelCents: number | null;
}

export type ScannedCode =
  | { type: 'product' | 'archived'; product: CatalogProduct }
  | ScannedLabel
  | { type: 'unknownPlu'; plu: number }
  | { type: 'invalidLabel' }
  | { type: 'unknown'; barcode: string };

/** Returns 0 when the label gives no quantity. For counted goods, a scale prints the count in the weight field. */
function getLabelQuantity({ weightGrams, amountCents }: ScaleLabel, product: CatalogProduct): number {
  if (weightGrams !== null) {
    return product.weighed ? convertGramsToQuantity(weightGrams, product.unit) : weightGrams * THOUSANDTHS_PER_UNIT;
  }
  if (amountCents === null || product.priceCents === 0) {
    return 0;
  }
  return product.weighed
    ? multiplyByRatio(amountCents, THOUSANDTHS_PER_UNIT, product.priceCents)
    : multiplyByRatio(amountCents, 1, product.priceCents) * THOUSANDTHS_PER_UNIT;
}

function resolveLabel(state: RootState, label: ScaleLabel): ScannedCode {
  const product = selectProductByPlu(state, label.plu);
  if (!product) {
    return { type: 'unknownPlu', plu: label.plu };
  }
  if (product.archived) {
    return { type: 'archived', product };
  }
  const qtyThousandths = getLabelQuantity(label, product);
  return qtyThousandths > 0 && qtyThousandths <= MAX_QTY_THOUSANDTHS
    ? { type: 'label', product, qtyThousandths, labelCents: label.amountCents }
    : { type: 'invalidLabel' };
}

/** Looks a code up in the cached catalog: first as a product barcode, then as a scale label. */
export function resolveScannedCode(state: RootState, code: string): ScannedCode {
  const product = selectProductByBarcode(state, code);
  if (product) {
    return { type: product.archived ? 'archived' : 'product', product };
  }
  const barcode = normalizeBarcode(code);
  const store = selectSession(state)?.store;
  const format = store?.scaleLabelLayout && { layout: store.scaleLabelLayout, prefix: store.scaleLabelPrefix };
  if (!format || !matchesScaleLabelFormat(barcode, format)) {
    return { type: 'unknown', barcode };
  }
  const label = parseScaleLabel(barcode, format);
  return label ? resolveLabel(state, label) : { type: 'invalidLabel' };
}
