import { useTranslation } from 'react-i18next';

import {
  ActionTile,
  BottomSheet,
  Button,
  Card,
  DetailRow,
  Grid,
  PAYMENT_METHOD_STYLES,
  SectionHeader,
  type SheetVisibility,
} from '@/components';
import { formatMoney } from '@/utils/money';

import type { PaymentFlowState, Step } from './usePaymentFlow';

interface ShortBalanceSheetProps extends SheetVisibility {
  flow: PaymentFlowState;
  balanceCents: number;
  onTopUp: () => void;
}

export function ShortBalanceSheet({ isVisible, onClose, flow, balanceCents, onTopUp }: ShortBalanceSheetProps) {
  const { t } = useTranslation();
  const { bill, split, amountCents } = flow;
  // An order has at most two payments, so the balance can only be the first.
  const canSplit = balanceCents > 0 && bill.paidCents === 0 && !split?.firstTender;
  const remainder = formatMoney(bill.totalCents - balanceCents);

  function payRemainder(step: Step) {
    onClose();
    flow.setSplit({
      firstAmountCents: balanceCents,
      firstTender: { method: 'stored_value', amountCents: balanceCents },
    });
    flow.setStep(step);
  }

  return (
    <BottomSheet
      isVisible={isVisible && balanceCents < amountCents}
      onClose={onClose}
      title={t('payment.shortBalance.title')}
      footer={<Button variant="secondary" label={t('payment.shortBalance.topUp')} onPress={onTopUp} />}
    >
      <Card>
        <DetailRow label={t('payment.totalDue')} value={formatMoney(amountCents)} />
        <DetailRow label={t('payment.shortBalance.balance')} value={formatMoney(balanceCents)} />
        <DetailRow
          label={t('payment.short')}
          value={formatMoney(amountCents - balanceCents)}
          valueColor="danger"
          isEmphasized
        />
      </Card>
      {canSplit && (
        <>
          <SectionHeader title={t('payment.shortBalance.offer', { remainder })} />
          <Grid>
            <ActionTile
              icon="line-scan"
              title={t('payment.scan.action')}
              subtitle={remainder}
              onPress={() => payRemainder('scan')}
            />
            <ActionTile
              {...PAYMENT_METHOD_STYLES.cash}
              title={t('common.methods.cash')}
              subtitle={remainder}
              onPress={() => payRemainder('cash')}
            />
          </Grid>
        </>
      )}
    </BottomSheet>
  );
}
