import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberOutput } from '@/api';
import { Avatar, Badge, ListRow } from '@/components';
import { joinCaption } from '@/utils/captions';
import { getStoreDate, type StoreDate } from '@/utils/dates';
import { formatDiscount, formatMoney } from '@/utils/money';

import { formatLastVisit, formatPoints } from './memberText';

function getMonth(date: StoreDate): string {
  return date.slice('YYYY-'.length, 'YYYY-MM'.length);
}

function MemberBadges({ member, today }: { member: MemberOutput; today: StoreDate }) {
  const { t, i18n } = useTranslation();
  const { debtCents, discountPct, remainingVisits, birthday } = member;
  return (
    <>
      {debtCents > 0 && <Badge tone="danger" label={t('members.badges.debt', { amount: formatMoney(debtCents) })} />}
      {discountPct > 0 && <Badge label={formatDiscount(discountPct, i18n.language)} />}
      {remainingVisits > 0 && <Badge tone="info" label={t('members.badges.visits', { count: remainingVisits })} />}
      {birthday !== null && getMonth(birthday) === getMonth(today) && (
        <Badge tone="warning" label={t('members.badges.birthday')} />
      )}
    </>
  );
}

export function MemberRow({ member, ...rowProps }: { member: MemberOutput } & Partial<ComponentProps<typeof ListRow>>) {
  const { t } = useTranslation();
  const today = getStoreDate(Date.now());
  const contact = member.maskedPhone ?? member.cardNumber ?? t('members.noPhone');
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      badge={<MemberBadges member={member} today={today} />}
      subtitle={joinCaption([contact, member.licencePlate, formatLastVisit(member, today, t)])}
      value={formatMoney(member.balanceCents)}
      detail={formatPoints(member.points, t)}
      {...rowProps}
    />
  );
}
