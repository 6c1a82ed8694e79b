import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { topicsChanged } from '@/api';
import { ListGroup, PageHeader, Screen } from '@/components';
import { useServices } from '@/context';
import type { TabScreenProps } from '@/navigation';
import { useAppDispatch, useSession } from '@/store';

import { LeaveStoreRow, SignOutRow } from './exitRows';
import { MenuRow } from './MenuRow';
import { OrdersRow } from './OrdersRow';
import { StoreCard } from './StoreCard';
import { DevicesRow, PaymentAccountsRow, ShiftRow, StaffRow } from './storeRows';

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactElement {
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
        <OrdersRow onPress={() => navigation.navigate('Orders')} />
        <ShiftRow onPress={() => navigation.navigate('Shift')} />
        {isOwner && <StaffRow onPress={() => navigation.navigate('Staff')} />}
      </ListGroup>
      <ListGroup>
        <DevicesRow onPress={() => navigation.navigate('Devices')} />
        {isOwner && <PaymentAccountsRow onPress={() => navigation.navigate('PaymentAccounts')} />}
        <MenuRow
          onPress={() => navigation.navigate('Settings')}
          icon="cog"
          title={t(`settings.${role}Title`)}
          subtitle={t(`more.${role}SettingsHint`)}
        />
        <MenuRow
          onPress={() => navigation.navigate('About')}
          icon="information"
          title={t('about.title')}
          subtitle={t('more.aboutHint', { version: appVersion })}
        />
      </ListGroup>
      {isOwner && (
        <ListGroup>
          <MenuRow
            icon="file-import"
            title={t('more.import')}
            subtitle={t('more.importHint')}
            onPress={() => navigation.navigate('Import', { kind: 'products' })}
          />
          <MenuRow
            icon="file-export"
            title={t('more.export')}
            subtitle={t('more.exportHint')}
            onPress={() => navigation.navigate('Export')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <SignOutRow />
        {!isOwner && <LeaveStoreRow />}
      </ListGroup>
    </Screen>
  );
}
