import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, spacing } from '@/config/theme';

import { FormScrollView } from '../forms/FormScrollView';
import { Text } from '../primitives/Text';

export interface DialogPanelProps {
  title: string;
  message?: string;
  /** Buttons, stacked below the content. */
  actions: ReactNode;
  children?: ReactNode;
}

export function DialogPanel({ title, message, actions, children }: DialogPanelProps) {
  const styles = useStyles();
  return (
    <View role="alertdialog" aria-label={title} style={styles.panel}>
      <FormScrollView contentContainerStyle={styles.stack}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {!!message && <Text color="muted">{message}</Text>}
        {children}
      </FormScrollView>
      <View style={styles.stack}>{actions}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    margin: spacing.lg,
    padding: 20,
    gap: 20,
    borderRadius: radius.sheet,
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  stack: { gap: spacing.gap },
}));
