import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountDisplay, Notice, OfflineBanner } from '@/components';
import { useIsOnline } from '@/store';
import type { Tender } from '@/store/paymentSession';
import { classifyPaymentCode } from '@/utils/paymentCodes';

import { ScannerView } from '../Scanner';
import { usePaymentAccounts } from './usePaymentAccounts';

interface PaymentCodeScannerProps {
  amountCents: number;
  onCode: (payment: Pick<Tender, 'method' | 'code'>) => void;
  onClose: () => void;
}

export function PaymentCodeScanner({ amountCents, onCode, onClose }: PaymentCodeScannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { readyMethods, explainSetup } = usePaymentAccounts();
  const [isUnsupported, setIsUnsupported] = useState(false);
  const [isExplaining, setIsExplaining] = useState(false);

  async function handleCode(text: string): Promise<void> {
    const paymentCode = classifyPaymentCode(text);
    setIsUnsupported(paymentCode === null);
    if (paymentCode && readyMethods?.includes(paymentCode.method) === false) {
      setIsExplaining(true);
      await explainSetup(t(`common.methods.${paymentCode.method}`));
      setIsExplaining(false);
    } else if (paymentCode) {
      onCode(paymentCode);
    }
  }

  return (
    <ScannerView
      title={t('payment.scan.title')}
      hint={t('payment.scan.aimHint')}
      placeholder={t('payment.scan.typeCode')}
      isPaused={!isOnline || isExplaining}
      onCode={handleCode}
      onClose={onClose}
      footer={
        <>
          <OfflineBanner />
          {isUnsupported && <Notice tone="danger" message={t('payment.scan.unsupported')} />}
        </>
      }
    >
      <AmountDisplay cents={amountCents} color="onPrimary" />
    </ScannerView>
  );
}
