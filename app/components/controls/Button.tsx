import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '@/config/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { useControlBackground } from '../primitives/surface';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const VARIANTS = {
  primary: { color: 'onPrimary', background: 'primary' },
  secondary: { color: 'text', background: undefined },
  danger: { color: 'danger', background: 'dangerTint' },
} as const;

interface ActionProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  const { color, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, background ? { backgroundColor: colors[background] } : controlBackground, style]}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="large" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({ label, onPress, isDisabled, color = 'primaryText' }: ActionProps & { color?: ColorName }) {
  return (
    <Touchable isDisabled={isDisabled} onPress={() => onPress()} style={styles.touchTarget}>
      <Text weight="bold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is for screen readers. */
export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  color,
}: ActionProps & { icon: IconName; color?: ColorName }) {
  return (
    <Touchable aria-label={label} isDisabled={isDisabled} onPress={() => onPress()} style={styles.touchTarget}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radius.card,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
  },
  label: { flexShrink: 1 },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
