import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProductFormControl } from './schemas';

/** Returns the unit that a save would store. A blank unit field stands for the sale type's default. */
export function useUnit(control: ProductFormControl): string {
  const { t } = useTranslation();
  const [saleType, unit, weightUnit] = useWatch({ control, name: ['saleType', 'unit', 'weightUnit'] });
  return saleType === 'weighed' ? weightUnit : unit.trim() || t(`catalog.defaultUnits.${saleType}`);
}
