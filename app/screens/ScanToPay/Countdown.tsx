import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName, Text } from '@/components';
import { useTheme } from '@/config/theme';

/** The server cancels a charge at this age. The countdown only displays it. */
const TIMEOUT_SECONDS = 60;
const SIZE = 156;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function Countdown({ startedAtMs, icon }: { startedAtMs: number; icon: IconName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startedAtMs) / 1000));
  const remainingSeconds = Math.max(0, TIMEOUT_SECONDS - elapsedSeconds);
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View role="timer" accessible style={styles.countdown}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.card} />
          <Circle
            {...circle}
            stroke={colors.primaryText}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingSeconds / TIMEOUT_SECONDS)}
          />
        </Svg>
      </View>
      <Icon name={icon} size={40} color="primaryText" />
      <Text variant="caption" color="muted">
        {remainingSeconds > 0
          ? t('payment.charge.secondsLeft', { count: remainingSeconds })
          : t('payment.charge.checking')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
