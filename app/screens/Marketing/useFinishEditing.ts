import { useTranslation } from 'react-i18next';

import { useDiscardGuard, useToast } from '@/components';
import { useAppNavigation } from '@/navigation';

/** Guards a form's edits. Call the result after a save: it shows a toast and runs `leave`, by default going back. */
export function useFinishEditing(isDirty: boolean): (leave?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { allowLeaving } = useDiscardGuard(isDirty);
  return (leave = () => navigation.goBack()) => {
    showToast(t('common.saved'), 'success');
    allowLeaving();
    leave();
  };
}
