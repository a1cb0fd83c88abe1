import {useEffect, useRef, type RefObject} from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';
import {spacing} from 'theme';

// Leaves room for the error under a field.
const BOTTOM_MARGIN = spacing.xxl;

/** The keyboard shrinks a scroll view, and iOS then leaves a focused input below its edge. */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
) {
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) {
        return;
      }
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offset =
            top + height + BOTTOM_MARGIN - viewportHeightRef.current;
          // In an input taller than the viewport, the caret can be anywhere.
          if (offset > 0 && offset <= top) {
            scrollViewRef.current?.scrollTo({y: offset});
          }
        },
      );
    });
    return () => subscription.remove();
  }, [scrollViewRef]);

  function handleLayout(event: LayoutChangeEvent) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return {contentRef, handleLayout};
}
