import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from './useDiscardGuard';
import { useToast } from '../overlays/overlayContext';

interface FinishOptions {
  /** The toast's text. The default is "Saved". */
  message?: string;
  /** The default goes back. */
  leave?: () => void;
}

/** Guards a screen's edits while `isDirty`. After a save, the result shows a toast and leaves without a prompt. */
export function useFinishEditing(isDirty: boolean): (options?: FinishOptions) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { allowLeaving } = useDiscardGuard(isDirty);
  return ({ message = t('common.saved'), leave = navigation.goBack } = {}) => {
    showToast(message);
    allowLeaving();
    leave();
  };
}
