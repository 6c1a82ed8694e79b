import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components';
import { useAppNavigation } from '@/navigation';
import { formatMoney } from '@/utils/money';

import type { MemberSheetProps } from './types';

interface CollectButtonProps extends MemberSheetProps {
  type: 'topup' | 'card' | 'debt_settlement';
  planId?: string;
  /** Null until the sheet has a valid amount. */
  amountCents: number | null;
}

/** Closes its sheet and opens the Payment screen. */
export function CollectButton({ member, onClose, type, planId, amountCents }: CollectButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openPayment() {
    if (amountCents !== null) {
      onClose();
      navigation.push('Payment', { source: { type, memberId: member.id, planId, amountCents } });
    }
  }

  return (
    <SubmitButton
      label={t('members.collect', { amount: formatMoney(amountCents ?? 0) })}
      isDisabled={amountCents === null}
      onPress={openPayment}
    />
  );
}
