import { useTranslation } from 'react-i18next';

import { type IconName, ListGroup, ListRow, SectionHeader } from '@/components';
import { useAppNavigation } from '@/navigation';
import { formatMemberName } from '@/screens/Members/memberText';
import { useIsOnline, usePermission } from '@/store';

import { EraseRow } from './EraseRow';
import type { MemberActionsProps, SheetName } from './types';

export function MoreActions({ member, onOpenSheet }: MemberActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isActive = member.erasedAt === null;
  const isOwner = usePermission('manageStore');
  const renderSheetRow = (name: SheetName, icon: IconName, title: string) => (
    <ListRow icon={icon} title={title} hasChevron isDisabled={!isOnline} onPress={() => onOpenSheet(name)} />
  );
  return (
    <>
      <SectionHeader title={t('members.detail.more')} />
      <ListGroup>
        <ListRow
          icon="receipt-text"
          title={t('members.detail.orders')}
          hasChevron
          onPress={() =>
            navigation.push('Orders', { memberId: member.id, subjectName: formatMemberName(member.name, t) })
          }
        />
        {isActive && renderSheetRow('exchangePoints', 'ticket-percent', t('members.exchange.title'))}
        {isOwner && isActive && renderSheetRow('opening', 'card-text', t('members.opening.title'))}
        {isOwner &&
          isActive &&
          member.balanceCents > 0 &&
          renderSheetRow('balanceReturn', 'cash-minus', t('members.balanceReturn.title'))}
        {isOwner && isActive && <EraseRow member={member} />}
      </ListGroup>
    </>
  );
}
