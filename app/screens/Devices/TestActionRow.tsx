import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Pill, Row } from '@/components';

interface TestActionRowProps {
  label: string;
  isDisabled: boolean;
  onTest: () => void;
  children: ReactNode;
}

/** A device's controls at the left and its test button at the right, which wraps below them if necessary. */
export function TestActionRow({ label, isDisabled, onTest, children }: TestActionRowProps) {
  return (
    <Row style={styles.row}>
      {children}
      <Pill label={label} isDisabled={isDisabled} onPress={onTest} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: 0 },
  action: { marginLeft: 'auto' },
});
