import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isApiError, useErrorMessage } from '@/api';
import { Button, MessageView, Notice, Screen, StackHeader, TextButton } from '@/components';
import { useIsOnline } from '@/store';
import { formatMoney } from '@/utils/money';

import { BillSummary } from './BillSummary';
import { CouponOffer } from './CouponOffer';
import { DoubleTapGuard } from './DoubleTapGuard';
import { MemberRow } from './MemberRow';
import { MethodTiles } from './MethodTiles';
import { ShortBalanceSheet } from './ShortBalanceSheet';
import { SplitSheet } from './SplitSheet';
import type { PaymentFlowState } from './usePaymentFlow';
import { TopUpSheet } from '../MemberDetail/TopUpSheet';

function ErrorBanner({ error, totalCents }: { error: unknown; totalCents: number }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (hasErrorCode(error, 'price_changed')) {
    return <Notice tone="danger" message={t('payment.priceChanged', { total: formatMoney(totalCents) })} />;
  }
  // Any other exception comes from the phone's storage, before anything was sent.
  return error ? (
    <Notice tone="danger" message={isApiError(error) ? getErrorMessage(error) : t('payment.saveFailed')} />
  ) : null;
}

export function MethodsView({ flow }: { flow: PaymentFlowState }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'split' | 'shortBalance' | 'topUp'>();
  const { bill, split, error, session, submission, setSplit } = flow;
  const closeSheet = () => setSheet(undefined);
  const canSplit = isOnline && !submission && bill.paidCents === 0 && bill.totalCents > 1;

  useEffect(() => {
    if (hasErrorCode(error, 'insufficient_balance')) {
      setSheet('shortBalance');
    }
  }, [error]);

  const header = (
    <StackHeader title={t('payment.title')}>
      {split ? (
        <TextButton label={t('payment.split.undo')} onPress={() => setSplit(undefined)} />
      ) : (
        canSplit && <TextButton label={t('payment.split.action')} onPress={() => setSheet('split')} />
      )}
    </StackHeader>
  );

  if (!bill.draft && !session) {
    return (
      <Screen header={header}>
        <MessageView icon="basket-outline" title={t('payment.nothingToCollect')} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <BillSummary flow={flow} />
      <ErrorBanner error={error} totalCents={bill.totalCents} />
      <MemberRow member={bill.member} canChange={flow.canChangeMember} />
      {flow.canChangeMember && isOnline && <CouponOffer />}
      {bill.totalCents === 0 ? (
        <Button
          label={t('payment.completeZeroTotal')}
          isDisabled={!flow.canPayCash}
          isLoading={submission !== undefined}
          onPress={flow.completeZeroTotal}
        />
      ) : (
        <DoubleTapGuard>
          <MethodTiles flow={flow} onShortBalance={() => setSheet('shortBalance')} />
        </DoubleTapGuard>
      )}
      {sheet === 'split' && (
        <SplitSheet
          totalCents={bill.totalCents}
          onClose={closeSheet}
          onConfirm={(firstAmountCents) => setSplit({ firstAmountCents })}
        />
      )}
      {bill.member && (
        <>
          <ShortBalanceSheet
            isVisible={sheet === 'shortBalance'}
            onClose={closeSheet}
            flow={flow}
            balanceCents={bill.member.balanceCents}
            onTopUp={() => setSheet('topUp')}
          />
          {sheet === 'topUp' && <TopUpSheet onClose={closeSheet} member={bill.member} />}
        </>
      )}
    </Screen>
  );
}
