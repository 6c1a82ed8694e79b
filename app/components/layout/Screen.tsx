import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '@/config/theme';

import { KeyboardAvoider } from './KeyboardAvoider';
import { usePullToRefresh } from './usePullToRefresh';
import { OfflineBanner } from '../feedback/connection';
import { FormScrollView } from '../forms/FormScrollView';

/** The height of the bottom inset that a Screen's list scrolls under, and so must add to its end. */
export const ScrollEndInsetContext = createContext(0);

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
  const footerInset = footer ? bottomInset : 0;
  const scrollEndInset = bottomInset - footerInset;
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoider bottomInset={footerInset} style={styles.screen}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: footerInset }]}>
        <View style={styles.header}>
          {header}
          {hasOfflineBanner && <OfflineBanner />}
        </View>
        {isScrollable ? (
          <FormScrollView
            refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
            contentContainerStyle={[
              styles.content,
              styles.scrollContent,
              !footer && { paddingBottom: scrollEndInset + spacing.page },
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>
            <ScrollEndInsetContext value={scrollEndInset}>{children}</ScrollEndInsetContext>
          </View>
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
  footer: { paddingVertical: spacing.md },
}));
