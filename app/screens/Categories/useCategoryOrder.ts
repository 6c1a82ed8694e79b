import { useState } from 'react';

import { type CategoryOutput, useReorderCategoriesMutation } from '@/api';
import { useAppDispatch, useAppSelector } from '@/store';
import { refreshCatalog, selectCategories } from '@/store/catalog';

interface CategoryOrder {
  categories: CategoryOutput[];
  isSorting: boolean;
  isChanged: boolean;
  isSaving: boolean;
  error: unknown;
  startSorting: () => void;
  moveCategory: (index: number, offset: -1 | 1) => void;
  saveOrder: () => Promise<void>;
}

/** Holds a new order locally while the owner sorts, and saves it with one request. */
export function useCategoryOrder(): CategoryOrder {
  const dispatch = useAppDispatch();
  const savedCategories = useAppSelector(selectCategories);
  const [draftIds, setDraftIds] = useState<string[]>();
  const [reorderCategories, { error, isLoading }] = useReorderCategoriesMutation();
  // Sorting the current categories by the draft also covers those that another phone adds or deletes meanwhile.
  const indexById = new Map(draftIds?.map((id, index) => [id, index]));
  const getIndex = ({ id }: CategoryOutput): number => indexById.get(id) ?? indexById.size;
  const categories = [...savedCategories].sort((first, second) => getIndex(first) - getIndex(second));
  const categoryIds = categories.map(({ id }) => id);
  const isChanged = savedCategories.some(({ id }, index) => id !== categoryIds[index]);

  function moveCategory(index: number, offset: -1 | 1): void {
    const ids = [...categoryIds];
    ids.splice(index + offset, 0, ...ids.splice(index, 1));
    setDraftIds(ids);
  }

  async function saveOrder(): Promise<void> {
    if (isChanged && (await reorderCategories({ categoryOrderInput: { categoryIds } })).error) {
      return;
    }
    // The draft stays until the cache has the new order, so that the list does not jump back.
    await dispatch(refreshCatalog());
    setDraftIds(undefined);
  }

  return {
    categories,
    isSorting: draftIds !== undefined,
    isChanged,
    isSaving: isLoading,
    error,
    startSorting: () => setDraftIds(categoryIds),
    moveCategory,
    saveOrder,
  };
}
