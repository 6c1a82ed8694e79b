import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateProductMutation } from '@/api';
import { AmountField, BottomSheet, Button, ErrorNotice, Text, TextField } from '@/components';
import { useAppDispatch, useClientRef } from '@/store';
import { type CatalogProduct, omitCost, productCreated } from '@/store/catalog';
import { amountSchema, nameSchema } from '@/utils/formSchemas';

const productSchema = z.object({ name: nameSchema, priceCents: amountSchema });

interface NewProductSheetProps {
  barcode: string;
  onCreated: (product: CatalogProduct) => void;
  onClose: () => void;
}

/** Creates a product for an unknown barcode. Goods with a barcode are packaged, so it is counted in every edition. */
export function NewProductSheet({ barcode, onCreated, onClose }: NewProductSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sendOnce } = useClientRef(`product/${barcode}`);
  const [createProduct, { error }] = useCreateProductMutation();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(productSchema),
    defaultValues: { name: '', priceCents: '' },
  });

  const saveProduct = handleSubmit(async (values) => {
    const { data } = await sendOnce((clientRef) => createProduct({ productInput: { ...values, barcode, clientRef } }));
    if (data) {
      const product = omitCost(data);
      dispatch(productCreated(product));
      onClose();
      onCreated(product);
    }
  });

  return (
    <BottomSheet
      isVisible
      title={t('checkout.newProduct.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('checkout.newProduct.submit')} isLoading={formState.isSubmitting} onPress={saveProduct} />
      }
    >
      <Text color="muted">{t('checkout.newProduct.message', { barcode })}</Text>
      <TextField
        control={control}
        name="name"
        label={t('checkout.newProduct.name')}
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('priceCents')}
      />
      <AmountField control={control} name="priceCents" label={t('checkout.newProduct.price')} />
      <ErrorNotice error={error} />
    </BottomSheet>
  );
}
