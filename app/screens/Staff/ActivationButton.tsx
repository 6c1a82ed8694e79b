import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type StaffOutput, useUpdateStaffMutation } from '@/api';
import { Button, ErrorNotice, useConfirm, useToast } from '@/components';
import { useIsOnline } from '@/store';

interface ActivationButtonProps {
  clerk: StaffOutput;
  onChanged(): void;
}

/** Deactivates an active clerk, after a confirmation, or reactivates an inactive one. */
export function ActivationButton({ clerk, onChanged }: ActivationButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [updateStaff, { isLoading, error }] = useUpdateStaffMutation();
  const { active, id: staffId, name } = clerk;

  function confirmDeactivation(): Promise<boolean> {
    return confirm({
      title: t('account.staff.deactivateTitle', { name }),
      message: t('account.staff.deactivateMessage'),
      confirmLabel: t('account.staff.deactivate'),
      isDestructive: true,
    });
  }

  async function toggleActivation(): Promise<void> {
    if (active && !(await confirmDeactivation())) {
      return;
    }
    const { data } = await updateStaff({ staffId, staffPatch: { active: !active } });
    if (data) {
      showToast(t(active ? 'account.staff.deactivated' : 'account.staff.reactivated', { name }));
      onChanged();
    }
  }

  return (
    <>
      <Button
        variant={active ? 'danger' : 'secondary'}
        label={t(active ? 'account.staff.deactivate' : 'account.staff.reactivate')}
        isLoading={isLoading}
        isDisabled={!isOnline}
        onPress={toggleActivation}
      />
      <ErrorNotice error={error} />
    </>
  );
}
