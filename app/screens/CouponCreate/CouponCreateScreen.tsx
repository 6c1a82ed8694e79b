import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type CouponKind, useCreateCouponMutation } from '@/api';
import {
  AmountField,
  DateField,
  Grid,
  Notice,
  PillSelect,
  Screen,
  StackHeader,
  SubmitButton,
  TextField,
  useFinishEditing,
} from '@/components';
import type { StackScreenProps } from '@/navigation';
import { DiscountField } from '@/screens/Marketing/DiscountField';
import { addDays, getStoreDate } from '@/utils/dates';

import { buildCouponSchema } from './couponSchema';
import { PointsCostField } from './PointsCostField';

const KINDS: CouponKind[] = ['amount_off', 'percent_off'];
const DEFAULT_VALID_DAYS = 30;
const DEFAULT_TOTAL_QTY = '1000';

export function CouponCreateScreen({ navigation }: StackScreenProps<'CouponCreate'>) {
  const { t, i18n } = useTranslation();
  const [kind, setKind] = useState<CouponKind>('amount_off');
  const [createCoupon, { error, isLoading }] = useCreateCouponMutation();
  const today = getStoreDate(Date.now());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buildCouponSchema(kind, i18n.language)),
    defaultValues: {
      name: '',
      amountOff: '',
      discountPct: '',
      minSpendCents: '',
      validFrom: today,
      validTo: addDays(today, DEFAULT_VALID_DAYS - 1),
      totalQty: DEFAULT_TOTAL_QTY,
      pointsCost: '',
    },
  });
  const finishEditing = useFinishEditing(formState.isDirty);

  const submit = handleSubmit(async (couponInput) => {
    const { data } = await createCoupon({ couponInput });
    if (data) {
      finishEditing({ leave: () => navigation.replace('CouponDetail', { couponId: data.id }) });
    }
  });

  return (
    <Screen
      header={<StackHeader title={t('marketing.coupons.create')} />}
      footer={<SubmitButton label={t('common.save')} error={error} isLoading={isLoading} onPress={submit} />}
    >
      <PillSelect
        options={KINDS.map((value) => ({ value, label: t(`marketing.coupons.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <TextField control={control} name="name" label={t('marketing.name')} />
      <Grid>
        <AmountField
          control={control}
          name="minSpendCents"
          label={t('marketing.coupons.minSpend')}
          placeholder={t('marketing.coupons.noMinSpend')}
        />
        {kind === 'amount_off' ? (
          <AmountField control={control} name="amountOff" label={t('marketing.coupons.amountOff')} />
        ) : (
          <DiscountField control={control} name="discountPct" />
        )}
        <DateField control={control} name="validFrom" label={t('marketing.coupons.validFrom')} minDate={today} />
        <DateField control={control} name="validTo" label={t('marketing.coupons.validTo')} minDate={today} />
      </Grid>
      <Notice tone="info" icon="information" message={t('marketing.coupons.fixedTerms')} />
      <TextField control={control} name="totalQty" label={t('marketing.coupons.totalQty')} keyboardType="number-pad" />
      <PointsCostField control={control} name="pointsCost" />
    </Screen>
  );
}
