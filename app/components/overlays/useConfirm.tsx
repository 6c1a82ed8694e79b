import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogPanel } from './DialogPanel';
import { useOverlayController } from './overlayContext';
import { Button } from '../controls/Button';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel?: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { createOverlay } = useOverlayController();
  return useCallback(
    ({ title, message, confirmLabel = t('common.confirm'), cancelLabel = t('common.cancel'), isDestructive }) =>
      new Promise((resolve) => {
        const overlay = createOverlay();
        const settle = (isConfirmed: boolean) => {
          overlay.close();
          resolve(isConfirmed);
        };
        const actions = (
          <>
            <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => settle(true)} />
            {cancelLabel !== null && <Button variant="secondary" label={cancelLabel} onPress={() => settle(false)} />}
          </>
        );
        overlay.update({
          placement: 'center',
          isSuspended: false,
          onClose: () => settle(false),
          children: <DialogPanel title={title} message={message} actions={actions} />,
        });
      }),
    [createOverlay, t]
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
