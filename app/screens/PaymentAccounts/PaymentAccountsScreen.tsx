import { useTranslation } from 'react-i18next';

import { useListPaymentAccountsQuery, useListUnresolvedPaymentsQuery } from '@/api';
import { ErrorNotice, ListGroup, QueryView, Screen, SectionHeader, StackHeader, Text } from '@/components';
import { StoreSwitchRow } from '@/screens/Settings/StoreSwitchRow';

import { AccountRow } from './AccountRow';
import { UnresolvedPayments } from './UnresolvedPayments';

const MAX_LISTED_PAYMENTS = 50;

export function PaymentAccountsScreen() {
  const { t } = useTranslation();
  const accounts = useListPaymentAccountsQuery();
  // A payment becomes overdue with time alone, which no live event announces.
  const unresolvedPayments = useListUnresolvedPaymentsQuery(
    { limit: MAX_LISTED_PAYMENTS },
    { refetchOnMountOrArgChange: true }
  );

  return (
    <Screen
      header={<StackHeader title={t('orders.accounts.title')} />}
      onRefresh={() => Promise.all([accounts.refetch(), unresolvedPayments.refetch()])}
    >
      <QueryView query={accounts}>
        {({ items }) => (
          <>
            <ErrorNotice error={unresolvedPayments.error} onRetry={unresolvedPayments.refetch} />
            <UnresolvedPayments payments={unresolvedPayments.data?.items ?? []} />
            <SectionHeader title={t('orders.accounts.scanToPay')} />
            <ListGroup>
              {items.map((account) => (
                <AccountRow key={account.method} account={account} />
              ))}
            </ListGroup>
            <Text variant="small" color="muted">
              {t('orders.accounts.introduction')}
            </Text>
            <SectionHeader title={t('orders.accounts.ownCode')} />
            <StoreSwitchRow
              setting="externalPaymentsEnabled"
              label={t('orders.accounts.external')}
              hint={t('orders.accounts.externalHint')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
