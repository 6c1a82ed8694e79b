import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountDisplay, Button, Keypad, Pill, Row, Screen, StackHeader, Text } from '@/components';
import { trimTrailingZeros } from '@/utils/fixedPoint';
import { formatMoney, formatShortMoney, formatYuan, parseMoney } from '@/utils/money';

import { ChangeBanner } from './ChangeBanner';
import { suggestReceivedAmounts } from './suggestions';
import { CenteredContent } from '../Payment/CenteredContent';

interface CashPaymentViewProps {
  dueCents: number;
  isSubmitting: boolean;
  /** False when this order needs the server and the phone is offline. */
  isAvailable: boolean;
  onConfirm: (receivedCents: number) => void;
}

export function CashPaymentView({ dueCents, isSubmitting, isAvailable, onConfirm }: CashPaymentViewProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [suggestedCents, setSuggestedCents] = useState<number>();
  // The first key replaces a suggested amount instead of extending it.
  const receivedCents = typedText ? parseMoney(typedText) ?? 0 : suggestedCents ?? dueCents;

  function typeAmount(text: string) {
    if (text === '' || parseMoney(text) !== null) {
      setTypedText(text);
      setSuggestedCents(undefined);
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('payment.cash.title')} />}
      hasOfflineBanner={false}
      footer={
        <Button
          label={isAvailable ? t('payment.cash.confirm') : t('common.needsConnection')}
          isDisabled={!isAvailable || receivedCents < dueCents}
          isLoading={isSubmitting}
          onPress={() => onConfirm(receivedCents)}
        />
      }
    >
      <CenteredContent>
        <Text color="muted">{t('payment.cash.due', { amount: formatMoney(dueCents) })}</Text>
        <AmountDisplay typedText={typedText || trimTrailingZeros(formatYuan(receivedCents))} />
      </CenteredContent>
      <ChangeBanner changeCents={receivedCents - dueCents} />
      <Row style={styles.suggestions}>
        {[dueCents, ...suggestReceivedAmounts(dueCents)].map((cents) => (
          <Pill
            key={cents}
            label={cents === dueCents ? t('payment.cash.exactAmount') : formatShortMoney(cents)}
            isSelected={cents === receivedCents}
            variant={cents === receivedCents ? 'tinted' : 'plain'}
            style={styles.suggestion}
            onPress={() => {
              setTypedText('');
              setSuggestedCents(cents);
            }}
          />
        ))}
      </Row>
      <Keypad value={typedText} onChange={typeAmount} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexWrap: 'wrap', rowGap: 0 },
  suggestion: { flexGrow: 1 },
});
