import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PAGE_SIZE, useGetOpenShiftQuery, useListPaymentAccountsQuery, useListStaffNamesQuery } from '@/api';
import { useDeviceStatus } from '@/hardware';
import { useSession } from '@/store';
import { formatTime, formatTimestamp, getStoreDate } from '@/utils/dates';

import { type MenuBadge, type MenuEntryProps, MenuRow } from './MenuRow';
import { useMenuQueryOptions } from './useMenuQueryOptions';

function formatShiftStart(startedAt: string, language: string): string {
  const now = Date.now();
  return getStoreDate(startedAt) === getStoreDate(now)
    ? formatTime(startedAt)
    : formatTimestamp(startedAt, now, language);
}

export function ShiftRow({ onPress }: MenuEntryProps): ReactElement {
  const { t, i18n } = useTranslation(undefined, { keyPrefix: 'account.more' });
  const { name } = useSession().staff;
  const { data } = useGetOpenShiftQuery(undefined, useMenuQueryOptions());
  const subtitle = data
    ? t('shiftStart', { time: formatShiftStart(data.startedAt, i18n.language), name })
    : t('shiftHint');
  return <MenuRow onPress={onPress} icon="swap-horizontal" title={t('shift')} subtitle={subtitle} />;
}

export function StaffRow({ onPress }: MenuEntryProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account' });
  const { data } = useListStaffNamesQuery({ limit: MAX_PAGE_SIZE }, useMenuQueryOptions());
  const subtitle = data ? t('more.staffCount', { count: data.items.length }) : t('more.staffHint');
  return <MenuRow onPress={onPress} icon="account-tie" title={t('staff.title')} subtitle={subtitle} />;
}

export function DevicesRow({ onPress }: MenuEntryProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.more' });
  const pairedDevices = [useDeviceStatus('printer'), useDeviceStatus('scale')].filter(({ isPaired }) => isPaired);
  const badge: MenuBadge = pairedDevices.every(({ status }) => status === 'connected')
    ? { label: t('connected'), tone: 'success' }
    : { label: t('disconnected'), tone: 'warning' };
  return (
    <MenuRow
      onPress={onPress}
      icon="printer"
      title={t('devices')}
      subtitle={t('devicesHint')}
      badge={pairedDevices.length > 0 ? badge : undefined}
    />
  );
}

export function PaymentAccountsRow({ onPress }: MenuEntryProps): ReactElement {
  const { t } = useTranslation();
  const { data } = useListPaymentAccountsQuery(undefined, useMenuQueryOptions());
  const methods = (data?.items ?? [])
    .filter(({ status }) => status === 'ready')
    .map(({ method }) => t(`common.methods.${method}`))
    .join(t('account.listSeparator'));
  const subtitle = methods ? t('account.more.activeMethods', { methods }) : t('account.more.paymentAccountsHint');
  return <MenuRow onPress={onPress} icon="bank" title={t('account.more.paymentAccounts')} subtitle={subtitle} />;
}
