import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen, SectionHeader, StackHeader } from '@/components';
import type { StackScreenProps } from '@/navigation';
import { usePermission } from '@/store';

import { PhoneSettings } from './PhoneSettings';
import { StoreSettings } from './StoreSettings';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const isOwner = usePermission('manageStore');
  return (
    <Screen header={<StackHeader title={t(isOwner ? 'account.settings.ownerTitle' : 'account.settings.clerkTitle')} />}>
      {isOwner && <StoreSettings />}
      <PhoneSettings />
      <SectionHeader title={t('account.settings.accountSection')} />
      <ListGroup>
        <ListRow
          icon="account-remove"
          title={t('account.deletion.title')}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
