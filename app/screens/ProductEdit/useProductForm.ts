import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  hasErrorCode,
  type ProductOutput,
  useCreateProductMutation,
  useErrorMessage,
  useUpdateProductMutation,
} from '@/api';
import { useFinishEditing, useToast } from '@/components';
import { useClientRef } from '@/store';

import {
  buildFormValues,
  buildProductInput,
  EMPTY_PRODUCT_FORM,
  type ParsedProductForm,
  productFormSchema,
  type ProductFormValues,
} from './schemas';
import { useUnit } from './useUnit';

interface ProductFormState {
  form: UseFormReturn<ProductFormValues, unknown, ParsedProductForm>;
  unit: string;
  error: unknown;
  save: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
}

export function useProductForm(product: ProductOutput | undefined, initialValues: ProductFormValues): ProductFormState {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const { sendOnce, renewClientRef } = useClientRef('product');
  const [error, setError] = useState<unknown>();
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    // Untouched fields follow the server, so that saving cannot undo the cost that a stock receipt has just set.
    values: product ? buildFormValues(product) : initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const unit = useUnit(form.control);
  // Reading dirtyFields subscribes to it, which keepDirtyValues requires.
  const finishEditing = useFinishEditing(Object.keys(form.formState.dirtyFields).length > 0);

  function showFailure(failure: unknown): void {
    if (hasErrorCode(failure, 'duplicate_barcode', 'duplicate_plu')) {
      const field = failure.code === 'duplicate_barcode' ? 'barcode' : 'plu';
      form.setError(field, { message: getErrorMessage(failure) }, { shouldFocus: true });
    } else {
      setError(failure);
    }
  }

  function buildSubmit(onSaved: (message: string) => void): () => Promise<void> {
    return form.handleSubmit(async (values) => {
      setError(undefined);
      const input = buildProductInput(values, unit, product !== undefined && product.stock !== null);
      const result = await (product
        ? updateProduct({ productId: product.id, productPatch: input })
        : sendOnce((clientRef) => createProduct({ productInput: { ...input, clientRef } })));
      if (result.error) {
        showFailure(result.error);
      } else if (result.data) {
        onSaved(t('catalog.edit.saved', { name: values.name }));
      }
    });
  }

  function startNextProduct(message: string): void {
    showToast(message);
    const { categoryId, saleType, weightUnit, tracksStock } = form.getValues();
    form.reset({ ...EMPTY_PRODUCT_FORM, categoryId, saleType, weightUnit, tracksStock }, { keepDirtyValues: false });
    renewClientRef();
  }

  return {
    form,
    unit,
    error,
    save: buildSubmit((message) => finishEditing({ message })),
    saveAndAddAnother: buildSubmit(startNextProduct),
  };
}
