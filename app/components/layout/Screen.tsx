import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '@/config/theme';

import { usePullToRefresh } from './usePullToRefresh';
import { OfflineBanner } from '../feedback/connection';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  hasOfflineBanner?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The page: safe areas, margin, keyboard avoidance, the offline banner and a gap between children. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasOfflineBanner = true,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <View style={styles.header}>
          {header}
          {hasOfflineBanner && <OfflineBanner />}
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
            contentContainerStyle={[styles.content, styles.scrollContent, !footer && styles.scrollEnd]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap, gap: spacing.gap },
  content: { paddingHorizontal: spacing.page, gap: spacing.gap },
  scrollContent: { flexGrow: 1 },
  scrollEnd: { paddingBottom: spacing.page },
  footer: { paddingVertical: spacing.md },
}));
