import { useTranslation } from 'react-i18next';

import { type PaymentOutput, useErrorCodeMessage } from '@/api';
import { Button, IconCircle, Screen, StackHeader } from '@/components';
import { useIsOnline } from '@/store';

import { ReturnedChargeNotice } from './ReturnedChargeNotice';
import { StatusContent } from '../Payment/CenteredContent';

interface ChargeFailedViewProps {
  charge: PaymentOutput;
  onScanAgain: () => void;
  onChooseMethod: () => void;
}

export function ChargeFailedView({ charge, onScanAgain, onChooseMethod }: ChargeFailedViewProps) {
  const { t } = useTranslation();
  const getErrorCodeMessage = useErrorCodeMessage();
  const isOnline = useIsOnline();
  const reason = getErrorCodeMessage(charge.errorCode ?? 'declined');
  const hasFailed = charge.status === 'failed' && charge.errorCode !== 'cancelled';
  return (
    <Screen
      header={<StackHeader title={t(`common.methods.${charge.method}`)} onBack={onChooseMethod} />}
      footer={
        <>
          <Button label={t('payment.charge.scanAgain')} isDisabled={!isOnline} onPress={onScanAgain} />
          <Button variant="secondary" label={t('payment.charge.otherMethod')} onPress={onChooseMethod} />
        </>
      }
    >
      <StatusContent
        mark={<IconCircle icon="close-thick" tone={hasFailed ? 'danger' : 'warning'} size={88} />}
        title={hasFailed ? t('payment.charge.failed') : t('payment.charge.cancelled')}
        message={charge.errorCode === 'cancelled' ? t('payment.charge.stillDue') : reason}
        amountCents={charge.amountCents}
      />
      <ReturnedChargeNotice charge={charge} />
    </Screen>
  );
}
