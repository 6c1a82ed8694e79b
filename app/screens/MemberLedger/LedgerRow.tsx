import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerEntryOutput } from '@/api';
import { ListRow } from '@/components';
import { useAppNavigation } from '@/navigation';
import { BalanceReturnReceiptSheet } from '@/screens/MemberDetail/BalanceReturnReceiptSheet';
import { joinCaption } from '@/utils/captions';
import { formatTimestamp } from '@/utils/dates';

import { formatEntryMethod, formatEntryTitle, listEntryChanges } from './ledgerText';

/** Opens the entry's order, or the receipt of a balance return. */
export function LedgerRow({ entry }: { entry: LedgerEntryOutput }) {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);
  const { orderId } = entry;
  const [mainChange, ...otherChanges] = listEntryChanges(entry, t);
  const notes = [
    formatTimestamp(entry.createdAt, Date.now(), i18n.language),
    formatEntryMethod(entry, t),
    ...otherChanges.map(({ value }) => value),
    entry.reason,
    // An order names its clerk on its own screen.
    orderId === null && entry.staffName,
  ];
  const openOrder = orderId === null ? undefined : () => navigation.push('OrderDetail', { orderId });
  return (
    <>
      <ListRow
        title={formatEntryTitle(entry, t)}
        subtitle={joinCaption(notes)}
        {...mainChange}
        onPress={entry.type === 'balance_return' ? () => setIsReceiptOpen(true) : openOrder}
      />
      {isReceiptOpen && (
        <BalanceReturnReceiptSheet balanceReturnId={entry.id} onClose={() => setIsReceiptOpen(false)} />
      )}
    </>
  );
}
