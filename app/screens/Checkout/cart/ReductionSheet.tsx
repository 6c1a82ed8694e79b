import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDisplay, BottomSheet, Button, ErrorText, Keypad, Pill, PillRow, Text } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import { cartEdited, selectCartPricing } from '@/store/cart';
import { formatMoney, formatYuan, listRoundDownReductions, parseMoney } from '@/utils/money';

/** Sets the manual reduction. 抹零 fills it in with the fen or the jiao of the amount due. */
export function ReductionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { totalCents, manualReductionCents } = useAppSelector(selectCartPricing);
  const dueCents = totalCents + manualReductionCents;
  const [text, setText] = useState(manualReductionCents > 0 ? formatYuan(manualReductionCents) : '');
  const typedCents = text === '' ? 0 : parseMoney(text);
  const reductionCents = typedCents !== null && typedCents <= dueCents ? typedCents : null;

  function applyReduction(cents: number) {
    dispatch(cartEdited({ manualReductionCents: cents }));
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t('checkout.reduction.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.confirm')}
          isDisabled={reductionCents === null}
          onPress={() => applyReduction(reductionCents ?? 0)}
        />
      }
    >
      <View style={styles.display}>
        <AmountDisplay typedText={text} size={40} />
        {reductionCents === null ? (
          <ErrorText message={t('checkout.reduction.tooLarge', { amount: formatMoney(dueCents) })} />
        ) : (
          <Text variant="small" color="muted">
            {t('checkout.reduction.due', { amount: formatMoney(dueCents - reductionCents) })}
          </Text>
        )}
      </View>
      <PillRow>
        {listRoundDownReductions(dueCents).map((cents) => (
          <Pill
            key={cents}
            variant="tinted"
            label={t('checkout.reduction.roundTo', { amount: formatMoney(dueCents - cents) })}
            onPress={() => applyReduction(cents)}
          />
        ))}
        {manualReductionCents > 0 && <Pill label={t('checkout.reduction.remove')} onPress={() => applyReduction(0)} />}
      </PillRow>
      <Keypad value={text} onChange={setText} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center' },
});
