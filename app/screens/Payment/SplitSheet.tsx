import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountDisplay, BottomSheet, Button, Keypad, Text } from '@/components';
import { formatMoney, parseMoney } from '@/utils/money';

import { CenteredContent } from './CenteredContent';

interface SplitSheetProps {
  totalCents: number;
  onConfirm: (firstAmountCents: number) => void;
  onClose: () => void;
}

export function SplitSheet({ totalCents, onConfirm, onClose }: SplitSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const amountCents = parseMoney(text || '0') ?? totalCents;
  const isTooLarge = amountCents >= totalCents;

  function confirmSplit() {
    onClose();
    onConfirm(amountCents);
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('payment.split.title')}
      footer={
        <Button label={t('payment.split.next')} isDisabled={amountCents === 0 || isTooLarge} onPress={confirmSplit} />
      }
    >
      <CenteredContent>
        <Text color="muted">{t('payment.split.firstDue')}</Text>
        <AmountDisplay typedText={text} />
        <Text variant="small" color={isTooLarge ? 'danger' : 'muted'} align="center">
          {isTooLarge
            ? t('payment.split.tooLarge', { total: formatMoney(totalCents) })
            : t('payment.split.secondPart', { amount: formatMoney(totalCents - amountCents) })}
        </Text>
      </CenteredContent>
      <Keypad value={text} onChange={setText} />
    </BottomSheet>
  );
}
