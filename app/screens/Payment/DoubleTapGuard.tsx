import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

const DOUBLE_TAP_MS = 300;

/** Ignores touches just after mounting. Exact cash appears where Pay was, so a double tap would record a sale. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View pointerEvents={isBlocking ? 'none' : 'auto'} style={styles.content}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
});
