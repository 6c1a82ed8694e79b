import type { ReactElement } from 'react';

import { useErrorMessage, useUpdateStoreMutation } from '@/api';
import { type IconName, SwitchRow, useToast } from '@/components';
import { useIsOnline, useSession } from '@/store';

interface StoreSwitchRowProps {
  setting: 'autoPrint' | 'externalPaymentsEnabled';
  label: string;
  hint: string;
  icon?: IconName;
}

/** Saves at once. The switch moves while the request runs, and moves back if it fails. */
export function StoreSwitchRow({ setting, ...rowProps }: StoreSwitchRowProps): ReactElement {
  const { store } = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [updateStore, { isLoading, originalArgs }] = useUpdateStoreMutation();

  async function save(value: boolean): Promise<void> {
    const { error } = await updateStore({ storePatch: { [setting]: value } });
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <SwitchRow
      {...rowProps}
      value={isLoading ? Boolean(originalArgs?.storePatch[setting]) : store[setting]}
      isDisabled={!isOnline}
      onChange={(value) => !isLoading && save(value)}
    />
  );
}
