import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radius, spacing } from '@/config/theme';

import { Overlay } from './Overlay';
import { useConfirmDiscard } from './useConfirm';
import { IconButton } from '../controls/Button';
import { FormScrollView } from '../forms/FormScrollView';
import { Text } from '../primitives/Text';

const SWIPE_CLOSE_DISTANCE = 40;

export interface SheetVisibility {
  isVisible: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetVisibility {
  title: string;
  /** Replaces the close button. */
  headerActions?: ReactNode;
  /** Stays visible below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Makes the sheet tall and does not scroll it, for content with its own list. */
  hasList?: boolean;
  /** Asks before closing. */
  isDirty?: boolean;
  children?: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  headerActions,
  footer,
  hasList,
  isDirty,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const swipeStartY = useRef(0);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const swipeHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }: GestureResponderEvent) => {
      swipeStartY.current = nativeEvent.pageY;
    },
    onResponderRelease: ({ nativeEvent }: GestureResponderEvent) =>
      nativeEvent.pageY - swipeStartY.current > SWIPE_CLOSE_DISTANCE && requestClose(),
  };

  return (
    <Overlay placement="bottom" isVisible={isVisible} onClose={requestClose}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={[styles.sheet, hasList && styles.tall, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <View {...swipeHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {headerActions ?? <IconButton icon="close" label={t('common.close')} onPress={requestClose} />}
          </View>
        </View>
        {hasList ? (
          <View style={[styles.content, styles.list]}>{children}</View>
        ) : (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        )}
        {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { height: 640 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.gap,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { paddingHorizontal: spacing.page, gap: spacing.gap },
  list: { flex: 1 },
  footer: { paddingTop: spacing.md },
}));
