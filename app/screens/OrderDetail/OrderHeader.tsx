import { useTranslation } from 'react-i18next';

import type { OrderOutput } from '@/api';
import { StackHeader, TextButton } from '@/components';
import { usePrinter } from '@/hardware';

import { usePrintAction } from './usePrintAction';

export function OrderHeader({ order }: { order?: OrderOutput }) {
  const { t } = useTranslation();
  const { printOrder } = usePrinter();
  const runPrintJob = usePrintAction();
  const hasReceipt = order !== undefined && order.status !== 'pending' && order.status !== 'failed';
  return (
    <StackHeader title={t('orders.detail.title')}>
      {hasReceipt && (
        <TextButton
          label={t('orders.detail.reprint')}
          onPress={() => runPrintJob(() => printOrder(order, { isCopy: true }))}
        />
      )}
    </StackHeader>
  );
}
