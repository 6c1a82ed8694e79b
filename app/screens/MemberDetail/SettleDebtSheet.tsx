import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, DetailRow } from '@/components';
import { formatMoney, formatYuan, MAX_AMOUNT_CENTS, parseMoney } from '@/utils/money';

import { AmountInput } from './AmountInput';
import { CollectButton } from './CollectButton';
import type { MemberSheetProps } from './types';

export function SettleDebtSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const [typedAmount, setTypedAmount] = useState(formatYuan(Math.min(member.debtCents, MAX_AMOUNT_CENTS)));
  const typedCents = parseMoney(typedAmount) ?? 0;
  const exceedsDebt = typedCents > member.debtCents;
  const amountCents = typedCents === 0 || exceedsDebt ? null : typedCents;
  return (
    <BottomSheet
      isVisible
      title={t('members.settleDebt.title', { name: member.name })}
      onClose={onClose}
      footer={<CollectButton type="debt_settlement" member={member} amountCents={amountCents} onClose={onClose} />}
    >
      <AmountInput
        label={t('members.settleDebt.amount')}
        value={typedAmount}
        onChangeText={setTypedAmount}
        error={exceedsDebt ? t('members.settleDebt.exceedsDebt') : undefined}
      />
      <View>
        <DetailRow label={t('members.settleDebt.currentDebt')} value={formatMoney(member.debtCents)} />
        <DetailRow
          label={t('members.settleDebt.remainingDebt')}
          value={formatMoney(member.debtCents - (amountCents ?? 0))}
          isEmphasized
        />
      </View>
    </BottomSheet>
  );
}
