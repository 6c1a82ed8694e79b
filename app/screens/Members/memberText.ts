import type { TFunction } from 'i18next';

import type { MemberOutput } from '@/api';
import { countDays, getStoreDate, type StoreDate } from '@/utils/dates';
import { groupThousands } from '@/utils/fixedPoint';

/** The server gives an erased member an empty name. */
export function formatMemberName(name: string, t: TFunction): string {
  return name || t('members.erasedName');
}

export function formatPoints(points: number, t: TFunction): string {
  return t('members.pointCount', { count: Math.abs(points), points: groupThousands(points) });
}

export function formatLastVisit({ lastVisitAt }: MemberOutput, today: StoreDate, t: TFunction): string {
  if (lastVisitAt === null) {
    return t('members.lastVisit.never');
  }
  const days = countDays(getStoreDate(lastVisitAt), today) - 1;
  if (days > 1) {
    return t('members.lastVisit.daysAgo', { days });
  }
  return t(days === 1 ? 'members.lastVisit.yesterday' : 'members.lastVisit.today');
}

/** `48201573` becomes `4820 1573`. */
export function formatMemberCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
