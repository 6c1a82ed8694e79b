import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '@/components';

import { PrivacyNotice } from './PrivacyNotice';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('account.privacy.title')} />} hasOfflineBanner={false}>
      <PrivacyNotice />
    </Screen>
  );
}
