import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionContext, ListRow, useConfirm } from '@/components';
import { signOut, useAppDispatch } from '@/store';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { isOnline, uploadCount } = useContext(ConnectionContext);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const warnings = [
      t(isOnline ? 'account.signOut.message' : 'account.signOut.offlineMessage'),
      ...(uploadCount > 0 ? [t('account.signOut.queuedSales', { count: uploadCount })] : []),
    ];
    const title = t('account.signOut.title');
    if (
      await confirm({
        title,
        message: warnings.join('\n'),
        confirmLabel: t('account.signOut.action'),
        isDestructive: true,
      })
    ) {
      setIsSigningOut(true);
      await dispatch(signOut());
    }
  }

  return (
    <ListRow
      icon="logout"
      title={t('account.signOut.action')}
      isDestructive
      isDisabled={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
