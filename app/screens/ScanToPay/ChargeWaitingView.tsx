import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { PaymentMethod, PaymentOutput } from '@/api';
import { Button, Notice, Screen, StackHeader } from '@/components';
import { useTheme } from '@/config/theme';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/store';
import { cancelCharge, type PaymentSession, selectIsPaymentBusy } from '@/store/paymentSession';

import { Countdown } from './Countdown';
import { StatusContent } from '../Payment/CenteredContent';

export function ChargeSendingView({ method, amountCents }: { method: PaymentMethod; amountCents: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen header={<StackHeader title={t(`common.methods.${method}`)} hasBack={false} />}>
      <StatusContent
        mark={<ActivityIndicator size="large" color={colors.primaryText} />}
        title={t('payment.charge.sending')}
        message={t('payment.charge.doNotRescan')}
        amountCents={amountCents}
      />
    </Screen>
  );
}

interface ChargeWaitingViewProps {
  session: PaymentSession;
  charge: PaymentOutput;
  onLeave: () => void;
}

export function ChargeWaitingView({ session: { clientRef, requestedAtMs }, charge, onLeave }: ChargeWaitingViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isCancelling = useAppSelector((state) => selectIsPaymentBusy(state, clientRef));
  const [hasCancelFailed, setHasCancelFailed] = useState(false);
  const isEnteringPassword = isOnline && charge.status === 'user_paying';

  function requestCancel() {
    setHasCancelFailed(false);
    dispatch(cancelCharge(clientRef)).catch(() => setHasCancelFailed(true));
  }

  return (
    <Screen
      header={<StackHeader title={t(`common.methods.${charge.method}`)} hasBack={false} />}
      footer={
        isOnline ? (
          <Button
            variant="secondary"
            label={t('payment.charge.cancel')}
            isLoading={isCancelling}
            onPress={requestCancel}
          />
        ) : (
          <Button variant="secondary" label={t('payment.setAside')} onPress={onLeave} />
        )
      }
    >
      <StatusContent
        // The phone's own timestamp keeps the countdown right when its clock differs from the server's.
        mark={
          <Countdown
            startedAtMs={requestedAtMs ?? Date.parse(charge.createdAt)}
            icon={isEnteringPassword ? 'lock-clock' : 'cloud-sync'}
          />
        }
        title={isEnteringPassword ? t('payment.charge.enteringPassword') : t('payment.charge.unknown')}
        message={isEnteringPassword ? t('payment.charge.doNotRescan') : t('payment.charge.unknownMessage')}
        amountCents={charge.amountCents}
      />
      {hasCancelFailed && <Notice tone="danger" message={t('payment.charge.cancelFailed')} />}
    </Screen>
  );
}
