import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, NoResultsView } from '@/components';
import { useAppNavigation } from '@/navigation';

interface NoProductsViewProps {
  isSearching: boolean;
  isCategory: boolean;
  onAdd: () => void;
}

export function NoProductsView({ isSearching, isCategory, onAdd }: NoProductsViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addButton = <Button label={t('catalog.products.add')} onPress={onAdd} />;
  if (isSearching) {
    return <NoResultsView>{addButton}</NoResultsView>;
  }
  if (isCategory) {
    return (
      <MessageView icon="shape-outline" tone="neutral" title={t('catalog.products.emptyCategory')}>
        {addButton}
      </MessageView>
    );
  }
  return (
    <MessageView icon="package-variant" title={t('catalog.products.empty')} message={t('catalog.products.emptyHint')}>
      {addButton}
      <Button
        variant="secondary"
        label={t('imports.products.title')}
        onPress={() => navigation.navigate('Import', { kind: 'products' })}
      />
    </MessageView>
  );
}
