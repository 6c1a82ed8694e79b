import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionPreviewOutput } from '@/api';
import { Grid, ListRow, MetricTile, Notice } from '@/components';
import { useAppNavigation } from '@/navigation';
import { formatMoney } from '@/utils/money';

/** What the store and its members still owe each other, and the way to keep a record of it. */
export function StoreObligations({ preview }: { preview: DeletionPreviewOutput }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  const navigation = useAppNavigation();
  const { outstandingBalanceCents, fundedMemberCount, outstandingDebtCents, remainingVisitCount } = preview;
  const owesMembers = outstandingBalanceCents > 0 || remainingVisitCount > 0;
  return (
    <>
      <Grid columnCount={1}>
        <MetricTile
          label={t('balances')}
          value={formatMoney(outstandingBalanceCents)}
          valueColor={outstandingBalanceCents > 0 ? 'danger' : undefined}
          caption={t('fundedMembers', { count: fundedMemberCount })}
          onPress={
            fundedMemberCount > 0 ? () => navigation.navigate('MemberList', { filter: 'has_balance' }) : undefined
          }
        />
      </Grid>
      <Grid>
        <MetricTile label={t('visits')} value={String(remainingVisitCount)} />
        <MetricTile label={t('debt')} value={formatMoney(outstandingDebtCents)} />
      </Grid>
      {owesMembers && <Notice message={t('stillOwed')} />}
      <ListRow
        icon="file-export"
        title={t('exportTitle')}
        subtitle={t('exportHint')}
        hasChevron
        onPress={() => navigation.navigate('Export')}
      />
    </>
  );
}
