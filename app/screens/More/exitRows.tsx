import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { type IconName, ListRow, useToast } from '@/components';
import { type AppThunk, leaveStore, signOut, useAppDispatch, useIsOnline, useSession } from '@/store';

import { useConfirmExit } from './useConfirmExit';

interface ExitRowProps {
  icon: IconName;
  label: string;
  subtitle?: string;
  isDisabled?: boolean;
  question: string;
  message: string;
  createAction(): AppThunk<Promise<void>>;
}

function ExitRow({ icon, label, subtitle, isDisabled, question, message, createAction }: ExitRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirmExit = useConfirmExit();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  async function confirmAndExit(): Promise<void> {
    if (await confirmExit({ title: question, message, confirmLabel: label })) {
      setIsRunning(true);
      await dispatch(createAction()).catch((error: unknown) => showToast(getErrorMessage(error), 'danger'));
      setIsRunning(false);
    }
  }

  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={subtitle}
      isDestructive
      isDisabled={isDisabled || isRunning}
      onPress={confirmAndExit}
    />
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.signOut' });
  const message = t(useIsOnline() ? 'message' : 'offlineMessage');
  return <ExitRow icon="logout" label={t('action')} question={t('title')} message={message} createAction={signOut} />;
}

export function LeaveStoreRow(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const isOnline = useIsOnline();
  return (
    <ExitRow
      icon="store-remove"
      label={t('account.leave.action')}
      subtitle={t(isOnline ? 'account.leave.hint' : 'common.needsConnection')}
      isDisabled={!isOnline}
      question={t('account.leave.title', { store: store.name })}
      message={t('account.leave.message')}
      createAction={leaveStore}
    />
  );
}
