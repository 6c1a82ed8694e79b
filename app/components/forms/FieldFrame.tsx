import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '@/config/theme';

import { Icon } from '../primitives/Icon';
import { useControlBackground } from '../primitives/surface';
import { Text } from '../primitives/Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function ErrorText({ message }: { message?: string | null }) {
  if (!message) {
    return null;
  }
  return (
    <View role="alert" accessible style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="small" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  ref,
  children,
}: FieldFrameProps & { ref?: Ref<View>; children: ReactNode }) {
  return (
    <View ref={ref} style={[styles.frame, style]}>
      <Text variant="small" color="muted" style={styles.note}>
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="muted" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function useFieldBoxStyle(borderColor?: ColorName): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const background = useControlBackground();
  return [styles.box, background, { borderColor: borderColor ? colors[borderColor] : background.backgroundColor }];
}

const styles = StyleSheet.create({
  frame: { gap: 6, paddingVertical: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  errorText: { flex: 1 },
  box: {
    minHeight: sizes.field,
    borderRadius: radius.field,
    borderWidth: 1,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
});
