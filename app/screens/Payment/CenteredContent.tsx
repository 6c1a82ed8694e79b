import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountDisplay, Text } from '@/components';
import { spacing } from '@/config/theme';

/** Centers the leading content in the space that the controls leave. */
export function CenteredContent({ children }: { children: ReactNode }) {
  return <View style={styles.content}>{children}</View>;
}

interface StatusContentProps {
  mark: ReactNode;
  title: string;
  message?: string;
  amountCents: number;
}

export function StatusContent({ mark, title, message, amountCents }: StatusContentProps) {
  return (
    <CenteredContent>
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
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: spacing.xs },
  mark: { marginBottom: spacing.page },
  message: { marginTop: spacing.xs, marginBottom: spacing.md, paddingHorizontal: spacing.page },
});
