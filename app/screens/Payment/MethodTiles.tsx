import { useTranslation } from 'react-i18next';

import type { PaymentMethod } from '@/api';
import { ActionTile, Grid, Icon, ListRow, PAYMENT_METHOD_STYLES, useConfirm } from '@/components';
import { useIsOnline, useSession } from '@/store';
import { formatMoney } from '@/utils/money';

import { ScanToPayCard } from '../ScanToPay';
import type { PaymentFlowState } from './usePaymentFlow';

export function MethodTiles({ flow, onShortBalance }: { flow: PaymentFlowState; onShortBalance: () => void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { store } = useSession();
  const { bill, split, amountCents, submission, canPayCash, setStep, takePayment } = flow;
  const { member } = bill;
  const amount = formatMoney(amountCents);
  const acceptsMemberMethods = bill.kind === 'sale' || bill.kind === 'card';

  function findUnavailableReason(method: PaymentMethod): string | undefined {
    if (method === 'cash' ? !canPayCash : !isOnline) {
      return t('common.needsConnection');
    }
    if (split?.firstTender?.method === method) {
      return t('payment.split.alreadyUsed');
    }
    return (method === 'stored_value' || method === 'on_account') && !member ? t('payment.member.required') : undefined;
  }

  function getMethodProps(method: PaymentMethod, subtitle: string) {
    const reason = findUnavailableReason(method);
    return {
      title: t(`common.methods.${method}`),
      subtitle: reason ?? subtitle,
      isDisabled: reason !== undefined || submission !== undefined,
    };
  }

  function getTileProps(method: PaymentMethod, subtitle: string) {
    return {
      ...PAYMENT_METHOD_STYLES[method],
      ...getMethodProps(method, subtitle),
      isLoading: submission?.tender?.method === method,
    };
  }

  async function payOnAccount(): Promise<void> {
    const message = t('payment.onAccount.message', {
      name: member?.name,
      debt: formatMoney((member?.debtCents ?? 0) + amountCents),
    });
    if (
      await confirm({
        title: t('payment.onAccount.title', { amount }),
        message,
        confirmLabel: t('payment.onAccount.confirm'),
      })
    ) {
      takePayment({ method: 'on_account' });
    }
  }

  async function payExternally(): Promise<void> {
    if (
      await confirm({
        title: t('payment.external.title', { amount }),
        message: t('payment.external.message'),
        confirmLabel: t('payment.external.confirm'),
      })
    ) {
      takePayment({ method: 'external' });
    }
  }

  const balanceCents = member?.balanceCents ?? 0;
  return (
    <>
      <ScanToPayCard isDisabled={submission !== undefined} onPress={() => setStep('scan')} />
      <Grid>
        <ActionTile
          {...getTileProps('cash', isOnline ? t('payment.cash.hint') : t('payment.savedOnPhone'))}
          isLoading={false}
          onPress={() => setStep('cash')}
        />
        {acceptsMemberMethods && (
          <ActionTile
            {...getTileProps('stored_value', t('payment.balance', { balance: formatMoney(balanceCents) }))}
            onPress={balanceCents < amountCents ? onShortBalance : () => takePayment({ method: 'stored_value' })}
          />
        )}
        {acceptsMemberMethods && (
          <ActionTile {...getTileProps('on_account', t('payment.onAccount.hint'))} onPress={payOnAccount} />
        )}
        <ActionTile
          {...getTileProps('cash', amount)}
          icon="cash-check"
          title={t('payment.cash.exact')}
          onPress={() => takePayment({ method: 'cash', receivedCents: amountCents })}
        />
      </Grid>
      {store.externalPaymentsEnabled && (
        <ListRow
          {...getMethodProps('external', t('payment.external.hint'))}
          leading={<Icon name="qrcode" color="muted" />}
          hasChevron
          onPress={payExternally}
        />
      )}
    </>
  );
}
