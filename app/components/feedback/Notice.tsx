import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, TONES, useTheme, type Tone } from '@/config/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Text at the right end. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'warning', icon = 'alert-circle', detail, action }: NoticeProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="small" weight="medium" color={color} style={styles.message}>
        {message}
      </Text>
      {!!detail && (
        <Text variant="small" weight="medium" color={color}>
          {detail}
        </Text>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="small" weight="bold" color={color} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderRadius: radius.field,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '40%', justifyContent: 'center' },
});
