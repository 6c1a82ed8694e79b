import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { topicsChanged } from '@/api';
import { ListGroup, PageHeader, Screen } from '@/components';
import { useServices } from '@/context';
import { useAppDispatch, useSession } from '@/store';

import { LeaveStoreRow, SignOutRow } from './exitRows';
import { MenuRow } from './MenuRow';
import { OrdersRow } from './OrdersRow';
import { StoreCard } from './StoreCard';
import { DevicesRow, PaymentAccountsRow, ShiftRow, StaffRow } from './storeRows';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account' });
  const dispatch = useAppDispatch();
  const { appVersion } = useServices().deviceInfo;
  const { role } = useSession().staff;
  const isOwner = role === 'owner';
  return (
    <Screen
      header={<PageHeader title={t('tabs.More')} />}
      onRefresh={() => dispatch(topicsChanged(['store', 'staff', 'orders', 'payments', 'shifts']))}
    >
      <StoreCard />
      <ListGroup>
        <OrdersRow />
        <ShiftRow />
        {isOwner && <StaffRow />}
      </ListGroup>
      <ListGroup>
        <DevicesRow />
        {isOwner && <PaymentAccountsRow />}
        {isOwner && (
          <MenuRow route="Export" icon="file-export" title={t('more.export')} subtitle={t('more.exportHint')} />
        )}
        <MenuRow
          route="Settings"
          icon="cog"
          title={t(`settings.${role}Title`)}
          subtitle={t(`more.${role}SettingsHint`)}
        />
        <MenuRow
          route="About"
          icon="information"
          title={t('about.title')}
          subtitle={t('more.aboutHint', { version: appVersion })}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        {!isOwner && <LeaveStoreRow />}
      </ListGroup>
    </Screen>
  );
}
