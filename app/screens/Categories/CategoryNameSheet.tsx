import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type CategoryOutput,
  hasErrorCode,
  useCreateCategoryMutation,
  useErrorMessage,
  useRenameCategoryMutation,
} from '@/api';
import { BottomSheet, SubmitButton, TextField } from '@/components';
import { nameSchema } from '@/utils/formSchemas';

const categorySchema = z.object({ name: nameSchema });

interface CategoryNameSheetProps {
  /** The category to rename. Without it, the sheet creates one. */
  category?: CategoryOutput;
  onClose: () => void;
  onSaved?: (category: CategoryOutput) => void;
  children?: ReactNode;
}

export function CategoryNameSheet({ category, onClose, onSaved, children }: CategoryNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [createCategory] = useCreateCategoryMutation();
  const [renameCategory] = useRenameCategoryMutation();
  const [error, setError] = useState<unknown>();
  const form = useForm({ resolver: zodResolver(categorySchema), defaultValues: { name: category?.name ?? '' } });

  const save = form.handleSubmit(async (categoryInput) => {
    setError(undefined);
    const result = await (category
      ? renameCategory({ categoryId: category.id, categoryInput })
      : createCategory({ categoryInput }));
    if (result.data) {
      onSaved?.(result.data);
      onClose();
    } else if (hasErrorCode(result.error, 'duplicate_category')) {
      form.setError('name', { message: getErrorMessage(result.error) });
    } else {
      setError(result.error);
    }
  });

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={t(category ? 'catalog.categories.edit' : 'catalog.categories.add')}
      footer={
        <SubmitButton label={t('common.save')} error={error} isLoading={form.formState.isSubmitting} onPress={save} />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('catalog.categories.name')}
        autoFocus={!category}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {children}
    </BottomSheet>
  );
}
