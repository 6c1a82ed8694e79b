import { useTranslation } from 'react-i18next';

import { BottomSheet, SubmitButton } from '@/components';

import { DuplicateNotice, MemberFields } from './MemberFields';
import { useMemberForm } from './useMemberForm';

interface AddMemberSheetProps {
  search: string;
  onClose: () => void;
  /** Receives the new member, or the existing one who has the typed phone number. */
  onSelect: (memberId: string) => void;
}

export function AddMemberSheet({ search, onClose, onSelect }: AddMemberSheetProps) {
  const { t } = useTranslation();
  const form = useMemberForm({ search, onSaved: onSelect });
  const footer = (
    <>
      <DuplicateNotice form={form} actionLabel={t('members.form.selectExisting')} onPress={onSelect} />
      <SubmitButton
        label={t('members.picker.addAndSelect')}
        error={form.error}
        isLoading={form.isLoading}
        onPress={form.submit}
      />
    </>
  );
  return (
    <BottomSheet isVisible title={t('members.add')} isDirty={form.isDirty} onClose={onClose} footer={footer}>
      <MemberFields form={form} />
    </BottomSheet>
  );
}
