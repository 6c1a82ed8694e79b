import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ProductOutput, useErrorMessage, useUpdateProductMutation } from '@/api';
import { ListRow, Notice, useConfirm, useToast } from '@/components';
import { useIsOnline } from '@/store';

interface ArchivingProps {
  product: ProductOutput;
}

function useSetArchived({ id, name }: ProductOutput): (archived: boolean) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [updateProduct] = useUpdateProductMutation();
  return async (archived) => {
    const { error } = await updateProduct({ productId: id, productPatch: { archived } });
    const message = t(archived ? 'catalog.archive.archived' : 'catalog.archive.restored', { name });
    showToast(error ? getErrorMessage(error) : message, error ? 'danger' : 'success');
  };
}

export function ArchivedNotice({ product }: ArchivingProps): ReactElement {
  const { t } = useTranslation();
  const setArchived = useSetArchived(product);
  const action = { label: t('catalog.archive.restore'), onPress: () => setArchived(false) };
  return <Notice icon="archive-outline" message={t('catalog.archive.notice')} action={action} />;
}

export function ArchiveRow({ product }: ArchivingProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const setArchived = useSetArchived(product);

  async function archive(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('catalog.archive.confirmTitle', { name: product.name }),
      message: t('catalog.archive.confirmMessage'),
      confirmLabel: t('catalog.archive.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setArchived(true);
    }
  }

  return (
    <ListRow
      icon="archive-outline"
      title={t('catalog.archive.action')}
      subtitle={isOnline ? undefined : t('common.needsConnection')}
      isDestructive
      isDisabled={!isOnline}
      onPress={archive}
    />
  );
}
