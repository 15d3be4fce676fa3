import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the message under a field.
const CLEARANCE = 56;

/** Returns the props that keep a ScrollView's focused field above the keyboard. */
export function useFocusedFieldScroll() {
  const scrollRef = useRef(null);
  const scrollOffset = useRef(0);

  function revealFocusedField() {
    const field =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!field) {
      return;
    }
    const viewport = scrollRef.current.getNativeScrollRef();
    const hiddenHeight =
      field.getBoundingClientRect().bottom +
      CLEARANCE -
      viewport.getBoundingClientRect().bottom;
    if (viewport.contains(field) && hiddenHeight > 0) {
      scrollRef.current.scrollTo({ y: scrollOffset.current + hiddenHeight });
    }
  }

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedField,
    );
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    // On Android the viewport shrinks only after keyboardDidShow.
    onLayout: revealFocusedField,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 16,
  };
}
