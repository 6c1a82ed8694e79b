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
  // The native view ignores `clear` while keystrokes are in flight, and the next code then follows this text.
  const submittedText = useRef('');

  useEffect(() => {
    if (isEnabled) {
      inputRef.current?.focus();
    }
  }, [isEnabled, focusKey]);

  // Separate from the effect above, so that a new `focusKey` does not blur the input between two scans.
  useEffect(() => {
    const input = inputRef.current;
    return isEnabled ? () => input?.blur() : undefined;
  }, [isEnabled]);

  function detectClearing(text: string) {
    if (text.length <= submittedText.current.length || !text.startsWith(submittedText.current)) {
      submittedText.current = '';
    }
  }

  function submitCode(text: string) {
    const code = text.slice(submittedText.current.length).trim();
    submittedText.current = text;
    inputRef.current?.clear();
    if (code !== '' && isEnabled) {
      onCode(code);
    }
  }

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
      onChangeText={detectClearing}
      onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0 },
});
