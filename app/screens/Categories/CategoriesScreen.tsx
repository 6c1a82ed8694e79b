import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CategoryOutput } from '@/api';
import {
  IconButton,
  ListRow,
  MessageView,
  PagedList,
  Row,
  Screen,
  StackHeader,
  SubmitButton,
  TextButton,
  useDiscardGuard,
} from '@/components';
import { useCatalogList } from '@/screens/Products/useCatalogList';
import { useAppSelector } from '@/store';
import { selectSellableProducts } from '@/store/catalog';

import { CategoryNameSheet } from './CategoryNameSheet';
import { DeleteCategoryRow } from './DeleteCategoryRow';
import { useCategoryOrder } from './useCategoryOrder';

function useProductCounts(): Map<string | null, number> {
  const products = useAppSelector(selectSellableProducts);
  return useMemo(() => {
    const counts = new Map<string | null, number>();
    products.forEach(({ categoryId }) => counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1));
    return counts;
  }, [products]);
}

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const order = useCategoryOrder();
  const list = useCatalogList(order.categories);
  const productCounts = useProductCounts();
  const [sheet, setSheet] = useState<{ category?: CategoryOutput }>();
  const closeSheet = (): void => setSheet(undefined);
  useDiscardGuard(order.isChanged);

  function renderMoveButtons({ name }: CategoryOutput, index: number): ReactElement {
    return (
      <Row gap={0}>
        <IconButton
          icon="arrow-up"
          label={t('catalog.categories.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => order.moveCategory(index, -1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('catalog.categories.moveDown', { name })}
          isDisabled={index === order.categories.length - 1}
          onPress={() => order.moveCategory(index, 1)}
        />
      </Row>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t('catalog.categories.title')}>
          {!order.isSorting && order.categories.length > 1 && (
            <TextButton label={t('catalog.categories.sort')} onPress={order.startSorting} />
          )}
        </StackHeader>
      }
      footer={
        order.isSorting ? (
          <SubmitButton
            label={t('catalog.categories.saveOrder')}
            error={order.error}
            isLoading={order.isSaving}
            onPress={order.saveOrder}
          />
        ) : (
          <SubmitButton icon="plus" label={t('catalog.categories.add')} onPress={() => setSheet({})} />
        )
      }
    >
      <PagedList
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.name}
            subtitle={t('catalog.products.count', { count: productCounts.get(item.id) ?? 0 })}
            {...(order.isSorting
              ? { trailing: renderMoveButtons(item, index) }
              : { hasChevron: true, onPress: () => setSheet({ category: item }) })}
          />
        )}
        emptyView={
          <MessageView
            icon="shape-outline"
            title={t('catalog.categories.empty')}
            message={t('catalog.categories.emptyHint')}
          />
        }
      />
      {sheet && (
        <CategoryNameSheet category={sheet.category} onClose={closeSheet}>
          {sheet.category && <DeleteCategoryRow category={sheet.category} onDeleted={closeSheet} />}
        </CategoryNameSheet>
      )}
    </Screen>
  );
}
