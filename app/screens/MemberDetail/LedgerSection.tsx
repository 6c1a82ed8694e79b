import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerEntryPage } from '@/api';
import { ListGroup, ListSkeleton, QueryView, SectionHeader, SectionNote, TextButton } from '@/components';
import { useAppNavigation } from '@/navigation';
import { LedgerRow } from '@/screens/MemberLedger/LedgerRow';

interface LedgerSectionProps {
  memberId: string;
  query: ComponentProps<typeof QueryView<LedgerEntryPage>>['query'];
}

export function LedgerSection({ memberId, query }: LedgerSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('members.ledger.title')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items, nextCursor }) => (
          <>
            {items.length === 0 ? (
              <SectionNote text={t('members.ledger.empty')} />
            ) : (
              <ListGroup>
                {items.map((entry) => (
                  <LedgerRow key={entry.id} entry={entry} />
                ))}
              </ListGroup>
            )}
            {nextCursor !== null && (
              <TextButton
                label={t('members.ledger.showAll')}
                onPress={() => navigation.push('MemberLedger', { memberId })}
              />
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
