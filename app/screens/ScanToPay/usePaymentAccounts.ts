import { useTranslation } from 'react-i18next';

import { useListPaymentAccountsQuery } from '@/api';
import { useConfirm } from '@/components';
import { useAppNavigation } from '@/navigation';
import { usePermission } from '@/store';

export function usePaymentAccounts() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const isOwner = usePermission('manageStore');
  const { data } = useListPaymentAccountsQuery();

  async function explainSetup(methodName: string): Promise<void> {
    const title = t('payment.scan.notSetUp', { method: methodName });
    if (!isOwner) {
      await confirm({ title, message: t('payment.scan.askOwner'), cancelLabel: null });
    } else if (await confirm({ title, message: t('payment.scan.setUpHint'), confirmLabel: t('payment.scan.setUp') })) {
      navigation.navigate('PaymentAccounts');
    }
  }

  return {
    /** Undefined until the accounts have loaded. The server then decides when it receives the charge. */
    readyMethods: data?.items.filter(({ status }) => status === 'ready').map(({ method }) => method),
    explainSetup,
  };
}
