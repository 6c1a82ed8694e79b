import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type StaffOutput, usePagedList } from '@/api';
import { Avatar, Badge, Button, ListRow, MessageView, PagedList, Screen, StackHeader } from '@/components';
import { useIsOnline } from '@/store';
import { maskPhone } from '@/utils/text';

import { StaffSheet } from './StaffSheet';

function StaffRow({ staff, onPress }: { staff: StaffOutput; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const isOwner = staff.role === 'owner';
  const permissionNames = staff.permissions.map((permission) => t(`account.permissions.${permission}.name`));
  const access = isOwner
    ? t('account.staff.allPermissions')
    : permissionNames.join(t('account.listSeparator')) || t('account.staff.checkoutOnly');
  return (
    <ListRow
      leading={<Avatar name={staff.name} />}
      title={staff.name}
      subtitle={staff.active ? `${maskPhone(staff.phone)} · ${access}` : maskPhone(staff.phone)}
      badge={
        isOwner
          ? staff.name !== t('account.roles.owner') && <Badge label={t('account.roles.owner')} />
          : !staff.active && <Badge tone="neutral" label={t('account.staff.inactive')} />
      }
      hasChevron
      onPress={onPress}
    />
  );
}

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const list = usePagedList(api.endpoints.listStaff, {});
  const [sheet, setSheet] = useState<{ staff?: StaffOutput } | null>(null);
  const noClerksView = (
    <MessageView icon="account-tie" title={t('account.staff.emptyTitle')} message={t('account.staff.emptyMessage')} />
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('account.staff.title')} />}
      footer={<Button icon="plus" label={t('account.staff.add')} isDisabled={!isOnline} onPress={() => setSheet({})} />}
    >
      <PagedList
        list={list}
        keyExtractor={(staff) => staff.id}
        renderItem={({ item }) => <StaffRow staff={item} onPress={() => setSheet({ staff: item })} />}
        emptyView={noClerksView}
        // The owner is always listed, so a list of one has no clerks.
        {...(list.items.length === 1 && { ListFooterComponent: noClerksView })}
      />
      {sheet && <StaffSheet staff={sheet.staff} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
