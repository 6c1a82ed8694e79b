import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProductOutput } from '@/api';
import { AmountField, FieldFrame, Grid, PillSelect, TextField } from '@/components';
import { useEdition } from '@/store/edition';
import { formatMoney, parseMoney } from '@/utils/money';
import { JIN_UNIT, KILOGRAM_UNIT } from '@/utils/quantity';

import { type ProductFormControl, SALE_TYPES } from './schemas';

export interface ProductFieldsProps {
  control: ProductFormControl;
  unit: string;
  product: ProductOutput | undefined;
}

/** How the product is sold, its unit, its price and its cost. */
export function PriceFields({ control, unit, product }: ProductFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { hasServices } = useEdition();
  const { field: saleType } = useController({ control, name: 'saleType' });
  const { field: weightUnit } = useController({ control, name: 'weightUnit' });
  const [priceCents, costCents] = useWatch({ control, name: ['priceCents', 'costCents'] }).map(parseMoney);
  const saleTypes = SALE_TYPES.filter((type) => type !== 'service' || hasServices || product?.isService);
  const profitCents = typeof priceCents === 'number' && typeof costCents === 'number' ? priceCents - costCents : null;
  const profitKey = profitCents !== null && profitCents < 0 ? 'catalog.edit.loss' : 'catalog.edit.profit';

  return (
    <>
      <FieldFrame label={t('catalog.edit.saleType')}>
        <PillSelect
          options={saleTypes.map((value) => ({ value, label: t(`catalog.saleTypes.${value}`) }))}
          value={saleType.value}
          onChange={saleType.onChange}
        />
      </FieldFrame>
      {saleType.value === 'weighed' ? (
        <FieldFrame label={t('catalog.edit.unit')}>
          <PillSelect
            options={[
              { value: KILOGRAM_UNIT, label: t('catalog.edit.kilogram') },
              { value: JIN_UNIT, label: t('catalog.edit.jin') },
            ]}
            value={weightUnit.value}
            onChange={weightUnit.onChange}
          />
        </FieldFrame>
      ) : (
        <TextField
          control={control}
          name="unit"
          label={t('catalog.edit.unit')}
          placeholder={unit}
          autoCapitalize="none"
        />
      )}
      <Grid>
        <AmountField control={control} name="priceCents" label={t('catalog.edit.price', { unit })} />
        <AmountField
          control={control}
          name="costCents"
          label={t('catalog.edit.cost')}
          placeholder={t('common.optional')}
          hint={profitCents === null ? undefined : t(profitKey, { amount: formatMoney(Math.abs(profitCents)) })}
        />
      </Grid>
    </>
  );
}
