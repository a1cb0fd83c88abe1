import {useRef, useState} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** The state of a horizontal `ScrollView` whose pages are as large as itself. */
export function usePager(pageCount: number, initialIndex: number) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [pageSize, setPageSize] = useState({width: 0, height: 0});
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.max(0, Math.min(scrolledIndex, pageCount - 1));

  function scrollToPage(pageIndex: number, isAnimated = !isMotionReduced) {
    scrollRef.current?.scrollTo({
      x: pageIndex * pageSize.width,
      animated: isAnimated,
    });
  }

  return {
    index,
    pageSize,
    scrollToPage,
    scrollViewProps: {
      ref: scrollRef,
      onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
        setPageSize({width: layout.width, height: layout.height});
      },
      onContentSizeChange: () => scrollToPage(index, false),
      onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
        if (pageSize.width > 0) {
          setScrolledIndex(
            Math.round(nativeEvent.contentOffset.x / pageSize.width),
          );
        }
      },
    },
  };
}
