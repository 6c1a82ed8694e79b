import { useTranslation } from 'react-i18next';

import { useErrorMessage, useListPaymentAccountsQuery, useRemovePaymentAccountMutation } from '@/api';
import {
  Button,
  Notice,
  Screen,
  StackHeader,
  SubmitButton,
  Text,
  useConfirm,
  useFinishEditing,
  useToast,
} from '@/components';
import type { StackScreenProps } from '@/navigation';
import { describeAccount } from '@/screens/PaymentAccounts/AccountRow';
import { useIsOnline } from '@/store';

import { AccountFields } from './AccountFields';
import { RequirementsCard } from './RequirementsCard';
import { useAccountForm } from './useAccountForm';

export function PaymentAccountEditScreen({ route }: StackScreenProps<'PaymentAccountEdit'>) {
  const { method } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { data: accounts } = useListPaymentAccountsQuery();
  const [removeAccount, removal] = useRemovePaymentAccountMutation();
  const { form, save, isSaving, error } = useAccountForm(method, () =>
    finishEditing({ message: t('orders.accounts.saved') })
  );
  const finishEditing = useFinishEditing(form.formState.isDirty);
  const savedAccount = accounts?.items.find((account) => account.method === method && account.verifiedAt);
  const methodName = t(`common.methods.${method}`);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('orders.accounts.removeTitle', { method: methodName }),
      message: t('orders.accounts.removeMessage'),
      confirmLabel: t('orders.accounts.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await removeAccount({ method });
    if (result.error) {
      showToast(getErrorMessage(result.error), 'danger');
    } else {
      finishEditing({ message: t('orders.accounts.removed') });
    }
  }

  return (
    <Screen
      header={<StackHeader title={methodName} />}
      footer={<SubmitButton label={t('orders.accounts.save')} error={error} isLoading={isSaving} onPress={save} />}
    >
      {savedAccount?.status === 'ready' && (
        <Notice tone="success" icon="check-circle" message={describeAccount(t, savedAccount)} />
      )}
      <RequirementsCard method={method} />
      <Text variant="small" color="muted">
        {savedAccount ? t('orders.accounts.replaceHint') : t('orders.accounts.privacy')}
      </Text>
      <AccountFields method={method} form={form} />
      {savedAccount && (
        <Button
          variant="danger"
          label={t('orders.accounts.remove')}
          isDisabled={!isOnline}
          isLoading={removal.isLoading}
          onPress={confirmRemoval}
        />
      )}
    </Screen>
  );
}
