import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateCardPlanMutation, useUpdateCardPlanMutation } from '@/api';
import {
  AmountField,
  Grid,
  PillSelect,
  Screen,
  StackHeader,
  SubmitButton,
  SwitchField,
  TextField,
  useFinishEditing,
} from '@/components';
import type { StackScreenProps } from '@/navigation';
import { PLAN_TYPES } from '@/screens/CardPlans/planTypes';
import { DiscountField } from '@/screens/Marketing/DiscountField';
import { MultiSelectInput } from '@/screens/Marketing/MultiSelectInput';
import { useAppSelector } from '@/store';
import { selectSellableProducts } from '@/store/catalog';

import { PlanPreview } from './PlanPreview';
import { buildPlanSchema, getDefaultValues, parsePlanTerms } from './planSchema';

export function CardPlanEditScreen({ route }: StackScreenProps<'CardPlanEdit'>) {
  const { t, i18n } = useTranslation();
  const plan = route.params?.plan;
  const [type, setType] = useState(plan?.type ?? 'stored_value');
  const [createPlan, creation] = useCreateCardPlanMutation();
  const [updatePlan, update] = useUpdateCardPlanMutation();
  const { error, isLoading } = plan ? update : creation;
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(buildPlanSchema(type, i18n.language)),
    defaultValues: getDefaultValues(plan, i18n.language),
  });
  const services = useController({ control, name: 'serviceProductIds' });
  const finishEditing = useFinishEditing(formState.isDirty);
  // A visit is a whole unit, so a card cannot cover a weighed product.
  const products = useAppSelector(selectSellableProducts).filter(({ weighed }) => !weighed);
  const values = watch();

  const submit = handleSubmit(async ({ isOnSale, ...fields }) => {
    const { data } = plan
      ? await updatePlan({ planId: plan.id, cardPlanPatch: { ...fields, retired: !isOnSale } })
      : await createPlan({ cardPlanInput: { ...fields, type } });
    if (data) {
      finishEditing();
    }
  });

  return (
    <Screen
      header={<StackHeader title={t(plan ? 'marketing.plans.edit' : 'marketing.plans.create')} />}
      footer={<SubmitButton label={t('common.save')} error={error} isLoading={isLoading} onPress={submit} />}
    >
      {!plan && (
        <PillSelect
          options={PLAN_TYPES.map((value) => ({ value, label: t(`marketing.plans.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      )}
      <PlanPreview
        name={values.name.trim() || t(`marketing.plans.types.${type}`)}
        terms={parsePlanTerms(type, values, i18n.language)}
      />
      <TextField control={control} name="name" label={t('marketing.name')} />
      <Grid>
        <AmountField
          control={control}
          name="priceCents"
          label={t(type === 'stored_value' ? 'marketing.plans.topUpAmount' : 'marketing.plans.price')}
        />
        {type === 'stored_value' && (
          <AmountField control={control} name="bonusCents" label={t('marketing.plans.bonus')} />
        )}
        {type === 'discount' && <DiscountField control={control} name="discountPct" />}
        {type === 'visit' && (
          <TextField control={control} name="visits" label={t('marketing.plans.visits')} keyboardType="number-pad" />
        )}
      </Grid>
      {type === 'visit' && (
        <MultiSelectInput
          label={t('marketing.plans.services')}
          emptyMessage={t('marketing.plans.noProducts')}
          error={services.fieldState.error && t('marketing.plans.noServices')}
          options={[
            ...products.filter(({ isService }) => isService),
            ...products.filter(({ isService }) => !isService),
          ]}
          selectedIds={services.field.value}
          onChange={services.field.onChange}
        />
      )}
      {type !== 'stored_value' && (
        <TextField
          control={control}
          name="validDays"
          label={t('marketing.plans.validDays')}
          placeholder={t('marketing.plans.terms.noExpiry')}
          suffix={t('marketing.plans.days')}
          keyboardType="number-pad"
        />
      )}
      {plan && (
        <SwitchField
          control={control}
          name="isOnSale"
          label={t('marketing.plans.onSale')}
          hint={t('marketing.plans.soldCardsUnchanged')}
        />
      )}
    </Screen>
  );
}
