import { useTranslation } from 'react-i18next';

import { useListPaymentAccountsQuery, useListUnresolvedPaymentsQuery, useUpdateStoreMutation } from '@/api';
import { ErrorNotice, ListGroup, QueryView, Screen, SectionHeader, StackHeader, SwitchRow, Text } from '@/components';
import { useIsOnline, useSession } from '@/store';

import { AccountRow } from './AccountRow';
import { UnresolvedPayments } from './UnresolvedPayments';

const MAX_LISTED_PAYMENTS = 50;

export function PaymentAccountsScreen() {
  const { t } = useTranslation();
  const { store } = useSession();
  const isOnline = useIsOnline();
  const accounts = useListPaymentAccountsQuery();
  // A payment becomes overdue with time alone, which no live event announces.
  const unresolvedPayments = useListUnresolvedPaymentsQuery(
    { limit: MAX_LISTED_PAYMENTS },
    { refetchOnMountOrArgChange: true }
  );
  const [updateStore, update] = useUpdateStoreMutation();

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
            <SwitchRow
              label={t('orders.accounts.external')}
              hint={t('orders.accounts.externalHint')}
              value={store.externalPaymentsEnabled}
              isDisabled={!isOnline || update.isLoading}
              onChange={(externalPaymentsEnabled) => updateStore({ storePatch: { externalPaymentsEnabled } })}
            />
            <ErrorNotice error={update.error} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
