import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '@/config/theme';

import { KeyboardAvoider } from './KeyboardAvoider';
import { usePullToRefresh } from './usePullToRefresh';
import { OfflineBanner } from '../feedback/connection';
import { FormScrollView } from '../forms/FormScrollView';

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
    <KeyboardAvoider bottomInset={bottomInset} style={styles.screen}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <View style={styles.header}>
          {header}
          {hasOfflineBanner && <OfflineBanner />}
        </View>
        {isScrollable ? (
          <FormScrollView
            refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
            contentContainerStyle={[styles.content, styles.scrollContent, !footer && styles.scrollEnd]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoider>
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
