import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import type { Tone } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import { useAppDispatch, useAppSelector } from '@/store';
import { getOrderNumber } from '@/store/orderQueue';
import {
  getPhase,
  type PaymentPhase,
  paymentSessionReopened,
  selectClientRefToReopen,
  selectPaymentSessions,
} from '@/store/paymentSession';
import { formatMoney } from '@/utils/money';

/** The rest appear as these are dealt with, so the products keep their room. */
const MAX_NOTICE_COUNT = 2;

const PHASE_TONES: Record<PaymentPhase, Tone> = {
  unconfirmed: 'warning',
  charging: 'warning',
  due: 'warning',
  paid: 'success',
  refused: 'danger',
  cancelled: 'danger',
};

/** Lists the payments that were set aside, and reopens the clerk's latest one after a restart. */
export function OpenPaymentNotices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const sessions = useAppSelector(selectPaymentSessions);
  const clientRefToReopen = useAppSelector(selectClientRefToReopen);

  useEffect(() => {
    if (clientRefToReopen) {
      dispatch(paymentSessionReopened());
      navigation.navigate('Payment', { source: { type: 'session', clientRef: clientRefToReopen } });
    }
  }, [clientRefToReopen, dispatch, navigation]);

  return sessions.slice(-MAX_NOTICE_COUNT).map((session) => {
    const { clientRef, totalCents } = session;
    const phase = getPhase(session);
    return (
      <Notice
        key={clientRef}
        tone={PHASE_TONES[phase]}
        icon={phase === 'paid' ? 'check-circle' : 'alert-circle'}
        message={t(`payment.notices.${phase}`, { number: getOrderNumber(clientRef), amount: formatMoney(totalCents) })}
        action={{
          label: t('payment.notices.open'),
          onPress: () => navigation.navigate('Payment', { source: { type: 'session', clientRef } }),
        }}
      />
    );
  });
}
