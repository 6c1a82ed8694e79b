import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/config/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { useControlBackground } from '../primitives/surface';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const VARIANTS = {
  plain: { color: 'text', background: undefined },
  filled: { color: 'onPrimary', background: 'primary' },
  tinted: { color: 'primaryText', background: 'primaryTint' },
} as const;

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Defaults to `filled` while selected and to `plain` otherwise. */
  variant?: keyof typeof VARIANTS;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shows only the icon; `label` remains for screen readers. */
  isIconOnly?: boolean;
  hasDropdown?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  onPress,
  icon,
  variant,
  isSelected,
  isIconOnly,
  hasDropdown,
  style,
  ...props
}: PillProps) {
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  const { color, background } = VARIANTS[variant ?? (isSelected ? 'filled' : 'plain')];
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
      {...props}
    >
      <View style={[styles.pill, background ? { backgroundColor: colors[background] } : controlBackground]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        {!isIconOnly && (
          <Text
            variant="small"
            weight={background ? 'bold' : 'medium'}
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {hasDropdown && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** One scrolling line of pills that extends through the page margin to the screen's edges. */
export function PillRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface PillSelectProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Further pills after the options. */
  children?: ReactNode;
}

export function PillSelect<Value>({ options, value, onChange, children }: PillSelectProps<Value>) {
  return (
    <PillRow>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </PillRow>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: sizes.pill,
    borderRadius: radius.round,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page, marginVertical: -2 },
  rowContent: { paddingHorizontal: spacing.page, gap: spacing.gap },
});
