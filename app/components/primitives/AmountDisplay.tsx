import { Text as NativeText } from 'react-native';

import type { ColorName } from '@/config/theme';
import { typography } from '@/config/typography';
import { groupThousands } from '@/utils/fixedPoint';
import { formatMoney } from '@/utils/money';

import { Text } from './Text';

type AmountDisplayProps = ({ cents: number } | { typedText: string }) & { size?: number; color?: ColorName };

/** The number of characters that fit a 360-point screen at full size. */
const FULL_SIZE_LENGTH = 11;

/**
 * A screen's leading amount, with a smaller currency sign. `typedText` shows unfinished keypad input.
 * It is larger than any scaled text, so it does not follow the font scale.
 */
export function AmountDisplay({ size = typography.amount.fontSize, color, ...amount }: AmountDisplayProps) {
  const text = 'cents' in amount ? formatMoney(amount.cents) : `¥${groupThousands(amount.typedText || '0')}`;
  const [sign, digits] = text.split('¥');
  const fontSize = size * Math.min(1, FULL_SIZE_LENGTH / text.length);
  return (
    <Text
      variant="amount"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      style={{ fontSize, minHeight: size * 1.2 }}
    >
      <NativeText style={{ fontSize: fontSize * 0.55, letterSpacing: size / 16 }}>{sign}¥</NativeText>
      {digits}
    </Text>
  );
}
