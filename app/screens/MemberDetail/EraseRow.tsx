import { useTranslation } from 'react-i18next';

import { type MemberDetailOutput, useEraseMemberMutation, useErrorMessage } from '@/api';
import { ListRow, useConfirm, useToast } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useIsOnline } from '@/store';

export function EraseRow({ member }: { member: MemberDetailOutput }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [eraseMember, { isLoading }] = useEraseMemberMutation();
  const isSettled = member.balanceCents === 0 && member.debtCents === 0;
  const hasBenefits =
    member.points > 0 ||
    member.cards.some(({ status }) => status === 'active') ||
    member.coupons.some(({ status }) => status === 'issued');

  async function confirmErasure() {
    const isConfirmed = await confirm({
      title: t('members.erase.title', { name: member.name }),
      message: t('members.erase.message') + (hasBenefits ? `\n${t('members.erase.benefitsLost')}` : ''),
      confirmLabel: t('members.erase.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await eraseMember({ memberId: member.id });
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    } else {
      showToast(t('members.erase.done'), 'success');
      navigation.goBack();
    }
  }

  return (
    <ListRow
      icon="account-remove"
      title={t('members.erase.action')}
      subtitle={isSettled ? undefined : t('members.erase.blocked')}
      isDestructive
      isDisabled={!isOnline || isLoading}
      onPress={isSettled ? confirmErasure : undefined}
    />
  );
}
