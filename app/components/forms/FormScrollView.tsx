import { createContext, useRef, type RefObject } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 100;

/** Holds the frame of the enclosing FormScrollView's focused field. */
export const FocusedFieldContext = createContext<RefObject<View | null> | null>(null);

/** Scrolls the focused field, with its label and error, back into view when the keyboard reduces the height. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent) {
    const visibleHeight = nativeEvent.layout.height;
    if (contentRef.current) {
      focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height - visibleHeight;
        if (scrollOffset.current < minOffset) {
          scrollRef.current?.scrollTo({ y: minOffset });
        }
      });
    }
  }

  return (
    <FocusedFieldContext value={focusedFieldRef}>
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef as RefObject<View>}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={revealFocusedField}
        {...props}
      />
    </FocusedFieldContext>
  );
}
