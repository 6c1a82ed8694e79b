import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordOpeningMutation } from '@/api';
import {
  AmountField,
  BottomSheet,
  DateField,
  Grid,
  Notice,
  SelectField,
  SubmitButton,
  TextField,
  useToast,
} from '@/components';
import { useCardPlans } from '@/screens/Marketing/queries';
import { useClientRef } from '@/store';
import { getStoreDate } from '@/utils/dates';

import { buildOpeningSchema } from './schemas';
import type { MemberSheetProps } from './types';

export function OpeningSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sendOnce } = useClientRef(`opening/${member.id}`);
  const plans = useCardPlans().data?.items.filter(({ type }) => type === 'visit') ?? [];
  const [recordOpening, { error, isLoading }] = useRecordOpeningMutation();
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(buildOpeningSchema(plans)),
    defaultValues: { balance: '', bonus: '', points: '', planId: '', remainingVisits: '', expiresAt: '' },
  });

  const submit = handleSubmit(async (opening) => {
    const { data } = await sendOnce((clientRef) =>
      recordOpening({ memberId: member.id, openingInput: { clientRef, ...opening } })
    );
    if (data) {
      showToast(t('common.saved'), 'success');
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible
      title={t('members.opening.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('common.save')} error={error} isLoading={isLoading} onPress={submit} />}
    >
      <Notice tone="info" icon="information" message={t('members.opening.hint')} />
      <Grid>
        <AmountField control={control} name="balance" label={t('members.opening.balance')} />
        <AmountField control={control} name="bonus" label={t('members.opening.bonus')} />
      </Grid>
      <TextField
        control={control}
        name="points"
        label={t('members.points.amount')}
        placeholder="0"
        keyboardType="number-pad"
      />
      <SelectField
        control={control}
        name="planId"
        label={t('members.opening.plan')}
        hint={plans.length === 0 ? t('members.opening.noPlans') : undefined}
        options={[{ value: '', label: t('common.none') }, ...plans.map(({ id, name }) => ({ value: id, label: name }))]}
      />
      {watch('planId') !== '' && (
        <Grid>
          <TextField
            control={control}
            name="remainingVisits"
            label={t('members.opening.remainingVisits')}
            keyboardType="number-pad"
          />
          <DateField
            control={control}
            name="expiresAt"
            label={t('members.opening.expiresAt')}
            placeholder={t('members.opening.planValidity')}
            minDate={getStoreDate(Date.now())}
            isClearable
          />
        </Grid>
      )}
    </BottomSheet>
  );
}
