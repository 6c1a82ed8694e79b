import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { Button, Icon, Text, Touchable, useReducedMotion } from '@/components';
import { makeStyles, radius, sizes, spacing } from '@/config/theme';
import { useAppSelector } from '@/store';
import { selectCart, selectCartPricing } from '@/store/cart';
import { formatMoney } from '@/utils/money';

const PULSE_SCALE = 1.3;
const PULSE_DURATION_MS = 180;

/** Returns a scale that pulses when `value` increases. */
function usePulse(value: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const previousValue = useRef(value);
  useEffect(() => {
    if (value > previousValue.current && !isMotionReduced) {
      scale.setValue(PULSE_SCALE);
      Animated.timing(scale, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }).start();
    }
    previousValue.current = value;
  }, [isMotionReduced, scale, value]);
  return scale;
}

/** The running total with Pay. It is absent while the cart is empty. */
export function CartBar({ onOpen, onPay }: { onOpen: () => void; onPay: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lineCount = useAppSelector((state) => selectCart(state).lines.length);
  const { subtotalCents, totalCents, discountCents } = useAppSelector(selectCartPricing);
  const scale = usePulse(subtotalCents);
  if (lineCount === 0) {
    return null;
  }

  const total = formatMoney(totalCents);
  const summary = [
    t('common.itemCount', { count: lineCount }),
    ...(discountCents > 0 ? [t('checkout.cart.saved', { amount: formatMoney(discountCents) })] : []),
  ].join(' · ');
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${t('checkout.cart.title')}, ${total}, ${summary}`}
        onPress={onOpen}
        style={styles.summary}
      >
        <Animated.View style={{ transform: [{ scale }] }}>
          <Icon name="basket" size={26} color="onPrimary" />
        </Animated.View>
        <View style={styles.amounts}>
          <Text variant="heading" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
            {total}
          </Text>
          <Text variant="caption" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit style={styles.caption}>
            {summary}
          </Text>
        </View>
        <Icon name="chevron-up" color="onPrimary" />
      </Touchable>
      <Button label={t('checkout.pay')} onPress={onPay} style={styles.pay} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.gap,
    padding: spacing.gap,
    borderRadius: radius.feature,
    backgroundColor: colors.cartBar,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: spacing.gap },
  amounts: { flex: 1 },
  caption: { opacity: 0.8 },
  pay: { minWidth: 92, minHeight: sizes.touchTarget + spacing.xs },
}));
