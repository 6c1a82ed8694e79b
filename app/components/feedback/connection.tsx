import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Provided by the app's root, so that components need no access to the Redux store. */
export const ConnectionContext = createContext({ isOnline: true, uploadCount: 0 });

export function OfflineBanner() {
  const { t } = useTranslation();
  const { isOnline, uploadCount } = useContext(ConnectionContext);
  if (isOnline) {
    return null;
  }
  const detail = uploadCount > 0 ? t('common.offline.uploadCount', { count: uploadCount }) : undefined;
  return <Notice icon="wifi-off" message={t('common.offline.banner')} detail={detail} />;
}
