import type { TFunction } from 'i18next';

import type { LedgerEntryOutput } from '@/api';
import type { ColorName } from '@/config/theme';
import { formatPoints } from '@/screens/Members/memberText';
import { groupThousands } from '@/utils/fixedPoint';
import { formatMoney, formatShortMoney, formatSignedMoney } from '@/utils/money';

export function formatEntryTitle(entry: LedgerEntryOutput, t: TFunction): string {
  if (entry.type === 'topup' && entry.bonusDeltaCents > 0) {
    return t('members.ledger.topUpWithBonus', {
      price: formatShortMoney(entry.balanceDeltaCents - entry.bonusDeltaCents),
      bonus: formatShortMoney(entry.bonusDeltaCents),
    });
  }
  if (entry.orderId !== null && entry.amountCents === 0) {
    return t(entry.pointsDelta > 0 ? 'members.ledger.pointsEarned' : 'members.ledger.pointsReversed');
  }
  return t(`members.ledger.types.${entry.type}`);
}

interface EntryChange {
  value: string;
  valueColor: ColorName;
  /** The total that the change left. */
  detail: string;
}

/** Returns the entry's changes to the balance, debt and points, in that order, without those that are 0. */
export function listEntryChanges(entry: LedgerEntryOutput, t: TFunction): EntryChange[] {
  const { balanceDeltaCents, debtDeltaCents, pointsDelta } = entry;
  const changes: (EntryChange | false)[] = [
    balanceDeltaCents !== 0 && {
      value: formatSignedMoney(balanceDeltaCents),
      valueColor: balanceDeltaCents > 0 ? 'success' : 'text',
      detail: t('members.ledger.balanceAfter', { amount: formatMoney(entry.balanceCents) }),
    },
    debtDeltaCents !== 0 && {
      value: formatSignedMoney(debtDeltaCents),
      valueColor: debtDeltaCents > 0 ? 'danger' : 'text',
      detail: t('members.detail.debt', { amount: formatMoney(entry.debtCents) }),
    },
    pointsDelta !== 0 && {
      value: `${pointsDelta > 0 ? '+' : '−'}${formatPoints(Math.abs(pointsDelta), t)}`,
      valueColor: 'text',
      detail: t('members.detail.points', { points: groupThousands(entry.points) }),
    },
  ];
  return changes.filter((change) => change !== false);
}

export function formatEntryMethod({ type, paymentMethod }: LedgerEntryOutput, t: TFunction): string {
  const table = type === 'balance_return' ? 'members.balanceReturn.methods' : 'common.methods';
  return paymentMethod === null ? '' : t(`${table}.${paymentMethod}`, { defaultValue: '' });
}
