import { NavigationContainerRefContext } from '@react-navigation/native';
import { memo, useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/config/theme';

import type { OverlayContent } from './overlayContext';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { useReducedMotion } from '../primitives/useReducedMotion';

export interface Layer {
  id: number;
  content: OverlayContent;
  isOpen: boolean;
}

const ANIMATION_MS = 200;

interface OverlayLayerProps {
  layer: Layer;
  isTop: boolean;
  onRemove: (id: number) => void;
}

export const OverlayLayer = memo(function OverlayLayerView({ layer, isTop, onRemove }: OverlayLayerProps) {
  const { placement, children, isSuspended, onClose } = layer.content;
  const { colors, colorScheme } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const isSliding = !useReducedMotion() && placement === 'bottom';

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !layer.isOpen && styles.closing, isSuspended && styles.suspended]}
    >
      <Modal
        isVisible={layer.isOpen}
        coverScreen={false}
        deviceWidth={frame.width}
        deviceHeight={frame.height}
        // The library's own backdrop is an unlabelled stop for screen readers, which close a layer from inside it.
        customBackdrop={
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
          />
        }
        backdropOpacity={colorScheme === 'dark' ? 0.7 : 0.45}
        animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
        animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={ANIMATION_MS}
        animationOutTiming={ANIMATION_MS}
        backdropTransitionInTiming={ANIMATION_MS}
        backdropTransitionOutTiming={ANIMATION_MS}
        useNativeDriver
        // The library consumes the back button whenever it is visible, so a suspended layer passes it on.
        onBackButtonPress={isSuspended ? () => navigationContainer?.goBack() : onClose}
        onModalHide={() => onRemove(layer.id)}
        style={styles.modal}
      >
        <KeyboardAvoider
          bottomInset={insets.bottom}
          style={[styles.content, styles[placement], { paddingTop: insets.top + spacing.page }]}
        >
          {children}
        </KeyboardAvoider>
      </Modal>
    </View>
  );
});

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  suspended: { display: 'none' },
  backdrop: { flex: 1 },
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
