import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdjustStockMutation } from '@/api';
import { useFinishEditing, useToast } from '@/components';
import { useClientRef } from '@/store';
import type { CatalogProduct } from '@/store/catalog';
import { formatQuantity, parseQuantity, THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import type { AdjustmentType } from './adjustmentTypes';
import { ADJUSTMENT_SCHEMAS, type AdjustmentControl, type AdjustmentValues, MAX_LINE_COUNT } from './schemas';

interface AdjustmentForm {
  control: AdjustmentControl;
  lines: { id: string; productId: string }[];
  isSubmitting: boolean;
  error: unknown;
  /** Adds a line for `product` unless it has one. A scan also counts one unit of a counted product. */
  addProductLine: (product: CatalogProduct, options?: { isScanned: boolean }) => void;
  deleteLine: (index: number) => void;
  submit: () => Promise<void>;
}

function buildLine(productId: string, qty = ''): AdjustmentValues['lines'][number] {
  return { productId, qty, unitCostCents: '' };
}

export function canAdjustStock(type: AdjustmentType, product: CatalogProduct): boolean {
  return product.stock !== null || (type !== 'waste' && !product.isService);
}

export function useAdjustmentForm(type: AdjustmentType, productId: string | undefined): AdjustmentForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sendOnce } = useClientRef(`stockAdjustment/${type}`);
  const [adjustStock, { error }] = useAdjustStockMutation();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(ADJUSTMENT_SCHEMAS[type]),
    defaultValues: { reason: '', lines: productId ? [buildLine(productId)] : [] },
  });
  const { fields, prepend, remove } = useFieldArray({ control, name: 'lines' });
  const finishEditing = useFinishEditing(formState.isDirty && fields.length > 0);

  function addProductLine(product: CatalogProduct, { isScanned } = { isScanned: false }): void {
    const lines = getValues('lines');
    const index = lines.findIndex((line) => line.productId === product.id);
    const countsOneUnit = isScanned && !product.weighed;
    const increasedQty = formatQuantity((parseQuantity(lines[index]?.qty ?? '') ?? 0) + THOUSANDTHS_PER_UNIT);
    if (!canAdjustStock(type, product)) {
      showToast(t('errors.stock_not_tracked', { name: product.name }), 'danger');
    } else if (index === -1 && lines.length >= MAX_LINE_COUNT) {
      showToast(t('catalog.stock.lineLimit', { limit: MAX_LINE_COUNT }), 'danger');
    } else if (index === -1) {
      prepend(buildLine(product.id, countsOneUnit ? increasedQty : ''), { shouldFocus: !countsOneUnit });
    } else if (countsOneUnit) {
      setValue(`lines.${index}.qty`, increasedQty, { shouldDirty: true, shouldValidate: true });
    } else {
      showToast(t('catalog.stock.alreadyListed', { name: product.name }), 'info');
    }
  }

  const submit = handleSubmit(async (values) => {
    const { data } = await sendOnce((clientRef) =>
      adjustStock({ stockAdjustmentInput: { clientRef, type, ...values } })
    );
    if (data) {
      finishEditing({ message: t(`catalog.stock.${type}.saved`) });
    }
  });

  return {
    control,
    lines: fields,
    isSubmitting: formState.isSubmitting,
    error,
    addProductLine,
    deleteLine: remove,
    submit,
  };
}
