import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, PageHeader, Pill } from '@/components';
import { useWindowClass } from '@/config/useWindowClass';
import { useAppNavigation } from '@/navigation';
import { ADJUSTMENT_STYLES, ADJUSTMENT_TYPES } from '@/screens/StockAdjustment/adjustmentTypes';

interface ProductsHeaderProps {
  productCount: number;
  onAdd: () => void;
}

export function ProductsHeader({ productCount, onAdd }: ProductsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow } = useWindowClass();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const stockOptions = ADJUSTMENT_TYPES.map((type) => ({
    value: type,
    label: t(`catalog.stock.${type}.title`),
    hint: t(`catalog.stock.${type}.hint`),
    icon: ADJUSTMENT_STYLES[type].icon,
  }));

  return (
    <PageHeader
      title={t('catalog.products.title')}
      subtitle={productCount > 0 ? t('catalog.products.total', { count: productCount }) : ''}
    >
      <Pill
        icon="tune-variant"
        isIconOnly={isNarrow}
        label={t('catalog.products.manage')}
        onPress={() => setIsMenuOpen(true)}
      />
      <Pill icon="plus" variant="filled" label={t('common.add')} onPress={onAdd} />
      <OptionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('catalog.products.manageTitle')}
        options={[
          ...stockOptions,
          { value: 'categories', label: t('catalog.categories.manage'), icon: 'shape-outline' },
          { value: 'import', label: t('imports.products.title'), icon: 'file-import-outline' },
          { value: 'export', label: t('imports.export.title'), icon: 'file-export-outline' },
        ]}
        onSelect={(action: 'categories' | 'import' | 'export' | (typeof ADJUSTMENT_TYPES)[number]) => {
          if (action === 'categories') {
            navigation.navigate('Categories');
          } else if (action === 'import') {
            navigation.navigate('Import', { kind: 'products' });
          } else if (action === 'export') {
            navigation.navigate('Export');
          } else {
            navigation.navigate('StockAdjustment', { type: action });
          }
        }}
      />
    </PageHeader>
  );
}
