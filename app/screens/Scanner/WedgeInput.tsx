import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

interface WedgeInputProps {
  /** Set to false while another input may have the focus. */
  isEnabled: boolean;
  /** The input takes the focus again whenever this value changes. */
  focusKey?: unknown;
  onCode: (code: string) => void;
}

/** An invisible input for barcode guns, which pair as keyboards and type the code followed by Enter. */
export function WedgeInput({ isEnabled, focusKey, onCode }: WedgeInputProps) {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const input = inputRef.current;
    if (!isEnabled) {
      return undefined;
    }
    input?.focus();
    return () => input?.blur();
  }, [isEnabled, focusKey]);

  // The input is uncontrolled, because a gun types faster than state updates return to the native view.
  return (
    <TextInput
      ref={inputRef}
      testID="wedge-input"
      aria-hidden
      showSoftInputOnFocus={false}
      // These keyboard types bypass a Chinese input method, which would convert the keystrokes.
      keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) => {
        const code = nativeEvent.text.trim();
        inputRef.current?.clear();
        if (code !== '' && isEnabled) {
          onCode(code);
        }
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
