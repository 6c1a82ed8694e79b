import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnansweredError, type PayoutMethod, useReturnBalanceMutation } from '@/api';
import { BottomSheet, FieldFrame, Notice, PillSelect, SubmitButton } from '@/components';
import { useClientRef } from '@/store';
import { formatMoney, formatYuan, parseMoney } from '@/utils/money';

import { AmountInput } from './AmountInput';
import { BalanceReturnCalculation } from './BalanceReturnCalculation';
import { BalanceReturnReceiptSheet } from './BalanceReturnReceiptSheet';
import type { MemberSheetProps } from './types';

const PAYOUT_METHODS: PayoutMethod[] = ['cash', 'external'];

export function BalanceReturnSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { sendOnce } = useClientRef(`balanceReturn/${member.id}`);
  const [returnBalance, { data: balanceReturn, error, isLoading, originalArgs }] = useReturnBalanceMutation();
  // After a lost reply the member may already show a balance of 0, and the retry must repeat the same request.
  const unansweredArgs = isUnansweredError(error) ? originalArgs : undefined;
  const refundableCents = member.balanceCents - member.bonusCents;
  const [typedPayout, setTypedPayout] = useState(formatYuan(refundableCents));
  const [method, setMethod] = useState<PayoutMethod>('cash');
  const payoutCents = parseMoney(typedPayout);
  const exceedsRefundable = !unansweredArgs && payoutCents !== null && payoutCents > refundableCents;

  if (balanceReturn) {
    return <BalanceReturnReceiptSheet balanceReturnId={balanceReturn.id} newReturn={balanceReturn} onClose={onClose} />;
  }

  function submit() {
    if (payoutCents !== null) {
      const payout = { balanceCents: member.balanceCents, payoutCents, method };
      void sendOnce((clientRef) =>
        returnBalance(unansweredArgs ?? { memberId: member.id, balanceReturnInput: { clientRef, ...payout } })
      );
    }
  }

  const footer = (
    <SubmitButton
      label={t('members.balanceReturn.submit', { amount: formatMoney(payoutCents ?? 0) })}
      error={error}
      isLoading={isLoading}
      isDisabled={payoutCents === null || exceedsRefundable}
      onPress={submit}
    />
  );
  return (
    <BottomSheet isVisible title={t('members.balanceReturn.title')} onClose={onClose} footer={footer}>
      <BalanceReturnCalculation balanceCents={member.balanceCents} bonusCents={member.bonusCents} />
      <AmountInput
        label={t('members.balanceReturn.payout')}
        value={typedPayout}
        readOnly={!!unansweredArgs}
        onChangeText={setTypedPayout}
        error={exceedsRefundable ? t('members.balanceReturn.exceedsRefundable') : undefined}
      />
      <FieldFrame label={t('members.balanceReturn.method')}>
        <PillSelect
          options={PAYOUT_METHODS.map((value) => ({ value, label: t(`members.balanceReturn.methods.${value}`) }))}
          value={unansweredArgs?.balanceReturnInput.method ?? method}
          onChange={setMethod}
        />
      </FieldFrame>
      <Notice message={t('members.balanceReturn.warning')} />
    </BottomSheet>
  );
}
