import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, OptionSheet, PickerInput } from '@/components';
import { CategoryNameSheet } from '@/screens/Categories/CategoryNameSheet';
import { useAppSelector } from '@/store';
import { selectCategories } from '@/store/catalog';

import type { ProductFormControl } from './schemas';

export function CategoryField({ control }: { control: ProductFormControl }): ReactElement {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategories);
  const { field } = useController({ control, name: 'categoryId' });
  const [openSheet, setOpenSheet] = useState<'options' | 'create'>();
  const label = t('catalog.edit.category');
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <PickerInput
        label={label}
        valueLabel={categories.find(({ id }) => id === field.value)?.name}
        placeholder={t('catalog.categories.none')}
        onPress={() => setOpenSheet('options')}
      />
      <OptionSheet<string | null>
        isVisible={openSheet === 'options'}
        onClose={closeSheet}
        title={label}
        options={[
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: t('catalog.categories.none') },
        ]}
        value={field.value}
        onSelect={field.onChange}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('catalog.categories.add')}
            onPress={() => setOpenSheet('create')}
          />
        }
      />
      {openSheet === 'create' && <CategoryNameSheet onClose={closeSheet} onSaved={({ id }) => field.onChange(id)} />}
    </>
  );
}
