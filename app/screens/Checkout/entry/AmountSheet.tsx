import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDisplay, BottomSheet, Button, ErrorText, Keypad, Row } from '@/components';
import { spacing } from '@/config/theme';
import { useAppDispatch } from '@/store';
import { amountAdded } from '@/store/cart';
import { parseMoney } from '@/utils/money';

/** Adds a line with a typed amount and no product. */
export function AmountSheet({ onClose, onPay }: { onClose: () => void; onPay: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const amountCents = parseMoney(text);

  function addAmount(onAdded?: () => void) {
    if (amountCents) {
      dispatch(amountAdded({ name: t('checkout.amount.lineName'), amountCents }));
      onClose();
      onAdded?.();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('checkout.amount.title')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('checkout.addLine')}
            isDisabled={!amountCents}
            onPress={addAmount}
            style={styles.button}
          />
          <Button
            label={t('checkout.amount.takePayment')}
            isDisabled={!amountCents}
            onPress={() => addAmount(onPay)}
            style={styles.button}
          />
        </Row>
      }
    >
      <View style={styles.display}>
        <AmountDisplay typedText={text} />
        {text !== '' && amountCents === null && <ErrorText message={t('common.validation.amount')} />}
      </View>
      <Keypad value={text} onChange={setText} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', paddingVertical: spacing.md },
  button: { flex: 1 },
});
