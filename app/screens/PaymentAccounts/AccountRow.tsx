import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { PaymentAccountOutput, PaymentAccountStatus } from '@/api';
import { Badge, ListRow, PaymentMethodIcon } from '@/components';
import type { Tone } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import { formatDateTime } from '@/utils/dates';

const STATUS_TONES: Record<PaymentAccountStatus, Tone> = {
  ready: 'success',
  not_configured: 'warning',
  unavailable: 'neutral',
};

export function describeAccount(t: TFunction, { status, merchantIdSuffix, verifiedAt }: PaymentAccountOutput): string {
  return status === 'ready' && verifiedAt
    ? t('orders.accounts.savedAccount', { suffix: merchantIdSuffix, time: formatDateTime(verifiedAt) })
    : t(`orders.accounts.hints.${status}`);
}

export function AccountRow({ account }: { account: PaymentAccountOutput }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { method, status } = account;
  // Bestpay takes no credentials.
  const openForm = method === 'bestpay' ? undefined : () => navigation.navigate('PaymentAccountEdit', { method });
  return (
    <ListRow
      leading={<PaymentMethodIcon method={method} isMuted={status === 'unavailable'} />}
      title={t(`common.methods.${method}`)}
      badge={<Badge label={t(`orders.accounts.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      subtitle={describeAccount(t, account)}
      hasChevron={openForm !== undefined}
      onPress={openForm}
    />
  );
}
