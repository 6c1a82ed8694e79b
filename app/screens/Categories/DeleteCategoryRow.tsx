import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CategoryOutput, useDeleteCategoryMutation } from '@/api';
import { ErrorNotice, ListRow, useConfirm } from '@/components';
import { useIsOnline } from '@/store';

interface DeleteCategoryRowProps {
  category: CategoryOutput;
  onDeleted: () => void;
}

export function DeleteCategoryRow({ category, onDeleted }: DeleteCategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const [deleteCategory, { error, isLoading }] = useDeleteCategoryMutation();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('catalog.categories.deleteTitle', { name: category.name }),
      message: t('catalog.categories.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && !(await deleteCategory({ categoryId: category.id })).error) {
      onDeleted();
    }
  }

  return (
    <>
      <ListRow
        icon="delete-outline"
        title={t('catalog.categories.delete')}
        isDestructive
        isDisabled={!isOnline || isLoading}
        onPress={confirmAndDelete}
      />
      <ErrorNotice error={error} />
    </>
  );
}
