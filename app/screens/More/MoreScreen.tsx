import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, PageHeader, Screen } from '@/components';

import { SignOutRow } from './SignOutRow';
import { StoreCard } from './StoreCard';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<PageHeader title={t('account.tabs.More')} />}>
      <StoreCard />
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
