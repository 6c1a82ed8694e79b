import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { type MemberOutput, useGetMemberQuery } from '@/api';
import { QueryView, Screen, StackHeader, SubmitButton, useDiscardGuard, useToast } from '@/components';
import { type StackScreenProps, useAppNavigation } from '@/navigation';

import { DuplicateNotice, MemberFields } from './MemberFields';
import { useMemberForm } from './useMemberForm';

export function MemberEditScreen({ route }: StackScreenProps<'MemberEdit'>) {
  const { t } = useTranslation();
  const { memberId, search } = route.params ?? {};
  const query = useGetMemberQuery(memberId ? { memberId } : skipToken);
  if (memberId && !query.currentData) {
    return (
      <Screen header={<StackHeader title={t('members.form.editTitle')} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <MemberEditor member={query.currentData} search={search} />;
}

function MemberEditor({ member, search }: { member?: MemberOutput; search?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useMemberForm({ member, search, onSaved: finishEditing });
  const { allowLeaving } = useDiscardGuard(form.isDirty);

  function openMember(memberId: string) {
    allowLeaving();
    if (memberId === member?.id) {
      navigation.goBack();
    } else {
      navigation.replace('MemberDetail', { memberId });
    }
  }

  function finishEditing(memberId: string) {
    showToast(t(member ? 'common.saved' : 'members.form.added'), 'success');
    openMember(memberId);
  }

  const footer = (
    <>
      <DuplicateNotice form={form} actionLabel={t('members.form.openExisting')} onPress={openMember} />
      <SubmitButton label={t('common.save')} error={form.error} isLoading={form.isLoading} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={<StackHeader title={t(member ? 'members.form.editTitle' : 'members.add')} />} footer={footer}>
      <MemberFields form={form} member={member} hasCardNumber />
    </Screen>
  );
}
