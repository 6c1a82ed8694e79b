import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { ProductInput, ProductOutput } from '@/api';
import { normalizeBarcode } from '@/utils/barcodes';
import {
  allowBlank,
  amountSchema,
  buildIntegerSchema,
  buildParsedSchema,
  buildTextSchema,
  nameSchema,
} from '@/utils/formSchemas';
import { formatYuan } from '@/utils/money';
import { formatQuantity, JIN_UNIT, KILOGRAM_UNIT, parseQuantity } from '@/utils/quantity';

const MAX_UNIT_LENGTH = 16;
const MAX_PLU = 999_999;
const BARCODE_PATTERN = /^[!-~]{1,64}$/;

export const SALE_TYPES = ['counted', 'weighed', 'service'] as const;
export type SaleType = (typeof SALE_TYPES)[number];

const barcodeSchema = z
  .string()
  .transform(normalizeBarcode)
  .pipe(z.string().regex(BARCODE_PATTERN, 'catalog.validation.barcode'));
const quantitySchema = buildParsedSchema(parseQuantity, 'common.validation.quantity').transform(formatQuantity);

const fieldsSchema = z.object({
  name: nameSchema,
  photoUrl: z.string().nullable(),
  categoryId: z.string().nullable(),
  priceCents: amountSchema,
  costCents: allowBlank(amountSchema),
  barcode: allowBlank(barcodeSchema),
  saleType: z.enum(SALE_TYPES),
  unit: buildTextSchema(MAX_UNIT_LENGTH),
  weightUnit: z.string(),
  plu: allowBlank(buildIntegerSchema(1, MAX_PLU, 'catalog.validation.plu')),
  tracksStock: z.boolean(),
  initialStock: allowBlank(quantitySchema),
  lowStockThreshold: allowBlank(quantitySchema),
});

export type ProductFormValues = z.input<typeof fieldsSchema>;
export type ParsedProductForm = z.output<typeof fieldsSchema>;
export type ProductFormControl = Control<ProductFormValues, unknown, ParsedProductForm>;

/** An invalid value in a field that the form no longer shows must not block the save. */
function clearHiddenFields(values: ProductFormValues): ProductFormValues {
  const tracksStock = values.tracksStock && values.saleType !== 'service';
  return {
    ...values,
    ...(values.saleType === 'weighed' && { unit: '' }),
    ...(values.saleType === 'service' && { plu: '' }),
    ...(!tracksStock && { tracksStock, initialStock: '', lowStockThreshold: '' }),
  };
}

export const productFormSchema = z.custom<ProductFormValues>().transform(clearHiddenFields).pipe(fieldsSchema);

export const EMPTY_PRODUCT_FORM: ProductFormValues = {
  name: '',
  photoUrl: null,
  categoryId: null,
  priceCents: '',
  costCents: '',
  barcode: '',
  saleType: 'counted',
  unit: '',
  weightUnit: KILOGRAM_UNIT,
  plu: '',
  tracksStock: false,
  initialStock: '',
  lowStockThreshold: '',
};

function getSaleType({ weighed, isService }: ProductOutput): SaleType {
  if (isService) {
    return 'service';
  }
  return weighed ? 'weighed' : 'counted';
}

export function buildFormValues(product: ProductOutput): ProductFormValues {
  return {
    name: product.name,
    photoUrl: product.photoUrl,
    categoryId: product.categoryId,
    priceCents: formatYuan(product.priceCents),
    costCents: product.costCents === null ? '' : formatYuan(product.costCents),
    barcode: product.barcode ?? '',
    saleType: getSaleType(product),
    unit: product.weighed ? '' : product.unit,
    weightUnit: product.unit === JIN_UNIT ? JIN_UNIT : KILOGRAM_UNIT,
    plu: product.plu?.toString() ?? '',
    tracksStock: product.stock !== null,
    initialStock: '',
    lowStockThreshold: product.lowStockThreshold ?? '',
  };
}

/** `stock` is sent only to start or stop tracking: a tracked level changes through sales and adjustments. */
export function buildProductInput(form: ParsedProductForm, unit: string, wasTracked: boolean): ProductInput {
  const { name, photoUrl, categoryId, priceCents, costCents, barcode, plu, lowStockThreshold } = form;
  const stock = form.tracksStock ? form.initialStock ?? '0' : null;
  return {
    name,
    photoUrl,
    categoryId,
    priceCents,
    costCents,
    barcode,
    plu,
    lowStockThreshold,
    unit,
    weighed: form.saleType === 'weighed',
    isService: form.saleType === 'service',
    ...(form.tracksStock !== wasTracked && { stock }),
  };
}
