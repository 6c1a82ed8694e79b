import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radius, spacing } from '@/config/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const TONE_STYLES = {
  success: { icon: 'check-circle', durationMs: 2000 },
  info: { icon: 'information', durationMs: 4000 },
  danger: { icon: 'alert-circle', durationMs: 5000 },
} as const;

export interface ToastContent {
  message: string;
  tone: keyof typeof TONE_STYLES;
}

export function Toast({ toast, onHide }: { toast: ToastContent; onHide: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, TONE_STYLES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <View style={[styles.position, { top: insets.top + spacing.gap }]}>
      <View role="status" style={styles.toast}>
        <Icon name={TONE_STYLES[toast.tone].icon} size={20} color="onPrimary" />
        <Text weight="medium" color="onPrimary" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  position: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.cartBar,
  },
  message: { flexShrink: 1 },
}));
