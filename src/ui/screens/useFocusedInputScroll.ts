import { type ComponentPropsWithRef, useEffect, useRef } from 'react';
import { Keyboard, Platform, type ScrollView, TextInput, type View } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

/**
 * Returns the props of a ScrollView that keeps its focused input above the keyboard. Android does
 * this when a scroll view shrinks. iOS leaves a multiline input covered.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null!);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') return;

    function scrollToInput(_left: number, top: number, _width: number, height: number): void {
      const viewport = viewportRef.current;
      const minOffset = Math.min(top, top + height + spacing.lg - viewport.height);
      if (viewport.offset < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // For an input outside this scroll view, the measurement fails without a callback.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => void (viewportRef.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => void (viewportRef.current.offset = nativeEvent.contentOffset.y),
  } satisfies ComponentPropsWithRef<typeof ScrollView>;
}
