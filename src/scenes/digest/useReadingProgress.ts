import {useRef, useState} from 'react';
import type {ScrollViewProps} from 'react-native';

/** The closing message is in view this far from the end of the content. */
const END_DISTANCE = 120;
const SCROLL_EVENT_INTERVAL_MS = 32;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface ReadingProgress {
  percent: number;
  scrollProps: ScrollViewProps;
}

function calculatePercent({
  offset,
  viewportHeight,
  contentHeight,
}: ScrollMetrics): number {
  if (viewportHeight === 0 || contentHeight === 0) {
    return 0;
  }
  const endOffset = contentHeight - viewportHeight - END_DISTANCE;
  return offset >= endOffset
    ? 100
    : Math.floor((100 * Math.max(0, offset)) / endOffset);
}

/** Calls `onEndReached` at the end of a scroll view, and at once if its content fits. */
export function useReadingProgress(onEndReached: () => void): ReadingProgress {
  const metricsRef = useRef({offset: 0, viewportHeight: 0, contentHeight: 0});
  const [percent, setPercent] = useState(0);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = {...metricsRef.current, ...changes};
    const nextPercent = calculatePercent(metricsRef.current);
    setPercent(nextPercent);
    if (nextPercent === 100 && percent < 100) {
      onEndReached();
    }
  }

  return {
    percent,
    scrollProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: ({nativeEvent}) =>
        updateMetrics({offset: nativeEvent.contentOffset.y}),
      onLayout: ({nativeEvent}) =>
        updateMetrics({viewportHeight: nativeEvent.layout.height}),
      onContentSizeChange: (_width, contentHeight) =>
        updateMetrics({contentHeight}),
    },
  };
}
