import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdjustPointsMutation } from '@/api';
import { BottomSheet, PillSelect, SubmitButton, TextField, useToast } from '@/components';
import { useClientRef } from '@/store';
import { groupThousands } from '@/utils/fixedPoint';

import { pointsAdjustmentSchema } from './schemas';
import type { MemberSheetProps } from './types';

export function AdjustPointsSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sendOnce } = useClientRef(`pointsAdjustment/${member.id}`);
  const [adjustPoints, { error, isLoading }] = useAdjustPointsMutation();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(pointsAdjustmentSchema),
    defaultValues: { sign: 1, points: '', reason: '' },
  });

  const submit = handleSubmit(async ({ sign, points, reason }) => {
    const { data } = await sendOnce((clientRef) =>
      adjustPoints({ memberId: member.id, pointsAdjustmentInput: { clientRef, pointsDelta: sign * points, reason } })
    );
    if (data) {
      showToast(t('members.points.adjusted'), 'success');
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible
      title={t('members.points.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('common.confirm')} error={error} isLoading={isLoading} onPress={submit} />}
    >
      <PillSelect
        options={[
          { value: 1, label: t('members.points.add') },
          { value: -1, label: t('members.points.deduct') },
        ]}
        value={watch('sign')}
        onChange={(sign) => setValue('sign', sign)}
      />
      <TextField
        control={control}
        name="points"
        label={t('members.points.amount')}
        hint={t('members.points.current', { points: groupThousands(member.points) })}
        keyboardType="number-pad"
      />
      <TextField control={control} name="reason" label={t('members.points.reason')} />
    </BottomSheet>
  );
}
