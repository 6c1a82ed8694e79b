import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/config/theme';

import { Text } from '../primitives/Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isEmphasized?: boolean;
}

/** A label at the left and its value at the right, as in a list of totals. */
export function DetailRow({ label, value, valueColor, isEmphasized = false }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="small"
        weight={isEmphasized ? 'bold' : 'regular'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.xs },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
