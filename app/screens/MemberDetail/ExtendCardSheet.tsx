import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type MemberCardOutput, useExtendCardMutation } from '@/api';
import { BottomSheet, DateField, SubmitButton, useToast } from '@/components';
import { addDays, getStoreDate } from '@/utils/dates';

const PROPOSED_EXTENSION_DAYS = 30;

export function ExtendCardSheet({ card, onClose }: { card: MemberCardOutput; onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [extendCard, { error, isLoading }] = useExtendCardMutation();
  const today = getStoreDate(Date.now());
  const minDate = card.expiresAt !== null && card.expiresAt > today ? card.expiresAt : today;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { expiresAt: addDays(minDate, PROPOSED_EXTENSION_DAYS) },
  });

  const submit = handleSubmit(async ({ expiresAt }) => {
    const { data } = await extendCard({ cardId: card.id, memberCardPatch: { expiresAt: expiresAt || null } });
    if (data) {
      showToast(t('members.extend.done'), 'success');
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible
      title={t('members.extend.title', { name: card.name })}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('common.save')} error={error} isLoading={isLoading} onPress={submit} />}
    >
      <DateField
        control={control}
        name="expiresAt"
        label={t('members.extend.expiresAt')}
        hint={t('members.extend.hint')}
        placeholder={t('members.benefits.noExpiry')}
        minDate={minDate}
        isClearable
      />
    </BottomSheet>
  );
}
