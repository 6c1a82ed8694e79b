import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountDisplay, Text } from '@/components';
import { spacing } from '@/config/theme';

/** Centers the leading content in the space that the controls leave. */
export function Stage({ children }: { children: ReactNode }) {
  return <View style={styles.stage}>{children}</View>;
}

interface StatusStageProps {
  mark: ReactNode;
  title: string;
  message?: string;
  amountCents: number;
}

export function StatusStage({ mark, title, message, amountCents }: StatusStageProps) {
  return (
    <Stage>
      <View style={styles.mark}>{mark}</View>
      <Text role="heading" aria-live="polite" variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      <AmountDisplay cents={amountCents} />
    </Stage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: spacing.xs },
  mark: { marginBottom: spacing.page },
  message: { marginTop: spacing.xs, marginBottom: spacing.md, paddingHorizontal: spacing.page },
});
