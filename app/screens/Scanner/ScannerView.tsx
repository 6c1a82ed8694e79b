import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, Vibration, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, KeyboardAvoider, Row, Text } from '@/components';
import { radius, spacing, ThemeContext, themes } from '@/config/theme';
import { useServices } from '@/context';

import { CodeEntry } from './CodeEntry';
import { createRepeatFilter } from './repeatFilter';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';
import { WedgeInput } from './WedgeInput';

const VIBRATION_MS = 40;

interface ScannerViewProps {
  title: string;
  hint: string;
  /** Called once each time a code enters the camera's view, is scanned with a gun or is typed. */
  onCode: (code: string) => void;
  /** The default goes back. */
  onClose?: () => void;
  /** Ignores codes, for example while a sheet is open. */
  isPaused?: boolean;
  /** The label of the input for a typed code. */
  placeholder?: string;
  /** Shown above the aiming frame. */
  children?: ReactNode;
  /** Shown above the input for a typed code. */
  footer?: ReactNode;
}

/** A full-screen scanner. It is dark in both themes, and so are its `children` and `footer`. */
export function ScannerView({
  title,
  hint,
  onCode,
  onClose,
  isPaused = false,
  placeholder,
  children,
  footer,
}: ScannerViewProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isNewInView] = useState(createRepeatFilter);
  const hasCamera = access.status === 'granted';

  function handleCameraCode(code: string) {
    // The filter also runs while paused, so a code that stayed in view behind a sheet is not reported again.
    if (isNewInView(code, Date.now()) && !isPaused) {
      Vibration.vibrate(VIBRATION_MS);
      onCode(code);
    }
  }

  return (
    <ThemeContext value={themes.dark}>
      <KeyboardAvoider bottomInset={insets.bottom} style={styles.screen}>
        {isFocused && <StatusBar barStyle="light-content" />}
        {hasCamera && (
          <camera.View
            isActive={isFocused && access.isAppActive}
            isTorchOn={isTorchOn}
            onCode={handleCameraCode}
            onError={access.reportFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
        <WedgeInput isEnabled={isFocused && !isPaused && !isTyping} onCode={onCode} />
        <View
          style={[styles.content, { paddingTop: insets.top + spacing.gap, paddingBottom: insets.bottom + spacing.md }]}
        >
          <Row>
            <View style={styles.roundButton}>
              <IconButton
                icon="close"
                color="onPrimary"
                label={t('common.close')}
                onPress={onClose ?? navigation.goBack}
              />
            </View>
            <Text role="heading" variant="large" color="onPrimary" align="center" style={styles.title}>
              {title}
            </Text>
            <View style={[styles.roundButton, isTorchOn && styles.litButton]}>
              <IconButton
                icon="flashlight"
                color="onPrimary"
                label={t(isTorchOn ? 'checkout.scanner.torchOff' : 'checkout.scanner.torchOn')}
                isDisabled={!hasCamera}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            </View>
          </Row>
          <View style={styles.center}>
            {children}
            <Viewfinder hint={hint} access={access} />
          </View>
          {footer}
          <CodeEntry
            placeholder={placeholder ?? t('checkout.scanner.typeCode')}
            onCode={(code) => !isPaused && onCode(code)}
            onFocusChange={setIsTyping}
          />
        </View>
      </KeyboardAvoider>
    </ThemeContext>
  );
}

const { colors } = themes.dark;
const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.page },
  roundButton: { borderRadius: radius.round, backgroundColor: `${colors.muted}55` },
  litButton: { backgroundColor: colors.primary },
  title: { flex: 1, textShadowColor: colors.backdrop, textShadowRadius: 6 },
  center: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center', gap: spacing.page },
});
