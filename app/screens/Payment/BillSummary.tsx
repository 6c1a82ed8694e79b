import { useTranslation } from 'react-i18next';

import { AmountDisplay, Text } from '@/components';
import { formatMoney } from '@/utils/money';

import { CenteredContent } from './CenteredContent';
import type { PaymentFlowState } from './usePaymentFlow';

export function BillSummary({ flow: { bill, split, amountCents, session } }: { flow: PaymentFlowState }) {
  const { t } = useTranslation();
  const total = formatMoney(bill.totalCents);
  const firstPart =
    split?.firstTender ??
    (bill.paidCents > 0 ? session?.order?.payments.find(({ status }) => status === 'succeeded') : undefined);

  function describeBill(): [label: string, detail?: string] {
    if (firstPart) {
      const method = t(`common.methods.${firstPart.method}`);
      return [
        t('payment.remainingDue'),
        t('payment.split.firstPart', { total, method, amount: formatMoney(firstPart.amountCents) }),
      ];
    }
    if (split) {
      return [t('payment.split.firstDue'), t('payment.split.total', { total })];
    }
    if (bill.kind !== 'sale') {
      return [t('payment.totalDue'), t(`payment.kinds.${bill.kind}`)];
    }
    const amounts = {
      subtotal: formatMoney(bill.totalCents + bill.discountCents),
      discount: formatMoney(bill.discountCents),
    };
    return [
      t('payment.totalDue'),
      bill.discountCents > 0 ? t('payment.discounted', amounts) : t('common.itemCount', { count: bill.lineCount }),
    ];
  }

  const [label, detail] = describeBill();
  return (
    <CenteredContent>
      <Text color="muted">{label}</Text>
      <AmountDisplay cents={amountCents} />
      <Text variant="small" color="muted" align="center">
        {detail}
      </Text>
    </CenteredContent>
  );
}
