import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const KEYBOARD_EVENTS = ['keyboardWillShow', 'keyboardDidShow', 'keyboardWillHide', 'keyboardDidHide'] as const;

/** Returns the top edge of a keyboard that was open before the first render, until the next keyboard event. */
function useInitialKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined));
  useEffect(() => {
    const subscriptions = KEYBOARD_EVENTS.map((name) => Keyboard.addListener(name, () => setTop(undefined)));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return top;
}

interface KeyboardAvoiderProps {
  /** The bottom padding of the content, which the keyboard may cover. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps its content above the keyboard. It must start at the top of the window. */
export function KeyboardAvoider({ bottomInset, style, children }: KeyboardAvoiderProps) {
  const windowHeight = useSafeAreaFrame().height;
  // KeyboardAvoidingView reacts only to events, and Android sends none when the focus moves to a new sheet's input.
  const initialKeyboardTop = useInitialKeyboardTop();
  const marginBottom = initialKeyboardTop ? Math.max(0, windowHeight - initialKeyboardTop - bottomInset) : 0;
  return (
    // Android needs the padding too, because an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={[style, { marginBottom }]}>
      {children}
    </KeyboardAvoidingView>
  );
}
