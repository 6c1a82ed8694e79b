import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/config/theme';

/** Lays out its children horizontally, centered vertically. */
export function Row({ gap = spacing.gap, style, ...props }: ViewProps & { gap?: number }) {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

/** Lays out its children in columns of equal width. */
export function Grid({ columnCount = 2, children }: { columnCount?: number; children: ReactNode }) {
  const cells = Children.toArray(children);
  return (
    <View style={styles.grid}>
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {Array.from({ length: columnCount }, (_cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grid: { gap: spacing.gap },
  gridRow: { flexDirection: 'row', gap: spacing.gap },
  cell: { flex: 1 },
});
