import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProductOutput } from '@/api';
import { ErrorText, Row, Screen, StackHeader, SubmitButton, TextButton, TextField } from '@/components';
import { spacing } from '@/config/theme';
import { useIsOnline } from '@/store';

import { ArchivedNotice, ArchiveRow } from './archiving';
import { CategoryField } from './CategoryField';
import { CodeFields } from './CodeFields';
import { PhotoField } from './PhotoField';
import { PriceFields } from './PriceFields';
import type { ProductFormValues } from './schemas';
import { StockFields } from './StockFields';
import { usePhotoUpload } from './usePhotoUpload';
import { useProductForm } from './useProductForm';

interface ProductFormProps {
  /** Undefined for a new product, which starts from `initialValues`. */
  product: ProductOutput | undefined;
  initialValues: ProductFormValues;
}

export function ProductForm({ product, initialValues }: ProductFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, unit, error, save, saveAndAddAnother } = useProductForm(product, initialValues);
  const { control, formState } = form;
  const photoUpload = usePhotoUpload((url) => form.setValue('photoUrl', url, { shouldDirty: true }));

  return (
    <Screen
      header={
        <StackHeader title={t(product ? 'catalog.edit.title' : 'catalog.products.add')}>
          {!product && (
            <TextButton
              label={t('catalog.edit.saveAndAdd')}
              isDisabled={!isOnline || formState.isSubmitting || photoUpload.isUploading}
              onPress={saveAndAddAnother}
            />
          )}
        </StackHeader>
      }
      footer={
        <SubmitButton
          label={t('common.save')}
          error={error}
          isLoading={formState.isSubmitting}
          isDisabled={photoUpload.isUploading}
          onPress={save}
        />
      }
    >
      {product?.archived && <ArchivedNotice product={product} />}
      <Row gap={spacing.md} style={styles.identity}>
        <PhotoField control={control} upload={photoUpload} />
        <View style={styles.name}>
          <TextField control={control} name="name" label={t('catalog.edit.name')} />
        </View>
      </Row>
      <ErrorText message={photoUpload.errorMessage} />
      <PriceFields control={control} unit={unit} product={product} />
      <CategoryField control={control} />
      <CodeFields control={control} product={product} />
      <StockFields control={control} unit={unit} product={product} />
      {product && !product.archived && <ArchiveRow product={product} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'flex-start' },
  name: { flex: 1 },
});
