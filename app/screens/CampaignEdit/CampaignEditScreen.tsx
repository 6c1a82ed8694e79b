import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type CampaignKind, useCreateCampaignMutation, useUpdateCampaignMutation } from '@/api';
import {
  AmountField,
  DateField,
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
import { DiscountField } from '@/screens/Marketing/DiscountField';
import { MultiSelectInput } from '@/screens/Marketing/MultiSelectInput';
import { useAppSelector } from '@/store';
import { selectCategories } from '@/store/catalog';
import { getStoreDate } from '@/utils/dates';

import { buildCampaignSchema, getDefaultValues } from './campaignSchema';

const KINDS: CampaignKind[] = ['discount', 'topup_bonus'];

export function CampaignEditScreen({ route }: StackScreenProps<'CampaignEdit'>) {
  const { t, i18n } = useTranslation();
  const campaign = route.params?.campaign;
  const [kind, setKind] = useState(campaign?.kind ?? 'discount');
  const categories = useAppSelector(selectCategories);
  const [createCampaign, creation] = useCreateCampaignMutation();
  const [updateCampaign, update] = useUpdateCampaignMutation();
  const { error, isLoading } = campaign ? update : creation;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buildCampaignSchema(kind, i18n.language)),
    defaultValues: getDefaultValues(campaign, getStoreDate(Date.now()), i18n.language),
  });
  const categoryField = useController({ control, name: 'categoryIds' }).field;
  const finishEditing = useFinishEditing(formState.isDirty);

  const submit = handleSubmit(async (campaignInput) => {
    const { data } = campaign
      ? await updateCampaign({ campaignId: campaign.id, campaignPatch: campaignInput })
      : await createCampaign({ campaignInput });
    if (data) {
      finishEditing();
    }
  });

  return (
    <Screen
      header={<StackHeader title={t(campaign ? 'marketing.campaigns.edit' : 'marketing.campaigns.create')} />}
      footer={<SubmitButton label={t('common.save')} error={error} isLoading={isLoading} onPress={submit} />}
    >
      {!campaign && (
        <PillSelect
          options={KINDS.map((value) => ({ value, label: t(`marketing.campaigns.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <TextField control={control} name="name" label={t('marketing.name')} />
      {kind === 'discount' ? (
        <>
          <DiscountField control={control} name="discountPct" />
          <MultiSelectInput
            label={t('marketing.campaigns.categories')}
            placeholder={t('marketing.campaigns.allCategories')}
            emptyMessage={t('marketing.campaigns.noCategories')}
            options={categories}
            selectedIds={categoryField.value}
            // The sheet cannot show a deleted category, so an edit of the selection drops it.
            onChange={(ids) => categoryField.onChange(categories.map(({ id }) => id).filter((id) => ids.includes(id)))}
          />
        </>
      ) : (
        <Grid>
          <AmountField control={control} name="minTopupCents" label={t('marketing.campaigns.minTopUp')} />
          <AmountField control={control} name="bonusCents" label={t('marketing.campaigns.bonus')} />
        </Grid>
      )}
      <Grid>
        <DateField control={control} name="startDate" label={t('marketing.campaigns.startDate')} />
        <TextField
          control={control}
          name="startTime"
          label={t('marketing.campaigns.startTime')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <DateField control={control} name="endDate" label={t('marketing.campaigns.endDate')} />
        <TextField
          control={control}
          name="endTime"
          label={t('marketing.campaigns.endTime')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </Grid>
      <SwitchField
        control={control}
        name="active"
        label={t('marketing.campaigns.isActive')}
        hint={t('marketing.campaigns.overlapHint')}
      />
    </Screen>
  );
}
