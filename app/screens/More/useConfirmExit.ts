import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { useAppSelector } from '@/store';
import { selectUploadCount } from '@/store/orderQueue';

interface ExitConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Confirms an action that ends the session, and mentions any sales that are still to upload. */
export function useConfirmExit(): (confirmation: ExitConfirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const uploadCount = useAppSelector(selectUploadCount);
  const queueWarning = uploadCount > 0 ? `\n${t('account.signOut.queuedSales', { count: uploadCount })}` : '';
  return (confirmation) =>
    confirm({ ...confirmation, message: confirmation.message + queueWarning, isDestructive: true });
}
