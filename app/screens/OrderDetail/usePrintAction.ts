import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import type { PrintResult } from '@/hardware';
import { useAppNavigation } from '@/navigation';

/** Returns a function that runs a print job and reports its result. It ignores a second call while one is running. */
export function usePrintAction(): (print: () => Promise<PrintResult>) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const confirm = useConfirm();
  const isPrinting = useRef(false);

  async function offerPairing() {
    const isConfirmed = await confirm({
      title: t('orders.detail.noPrinter'),
      message: t('orders.detail.noPrinterMessage'),
      confirmLabel: t('orders.detail.pairPrinter'),
    });
    if (isConfirmed) {
      navigation.navigate('Devices');
    }
  }

  return async (print) => {
    if (isPrinting.current) {
      return;
    }
    isPrinting.current = true;
    const result = await print();
    isPrinting.current = false;
    if (result.status === 'unpaired') {
      await offerPairing();
    } else if (result.status === 'failed') {
      showToast(result.message, 'danger');
    } else {
      showToast(t('orders.detail.printed'), 'success');
    }
  };
}
