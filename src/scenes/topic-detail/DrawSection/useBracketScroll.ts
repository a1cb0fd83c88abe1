import {useRef, useState} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {DrawRound} from 'data/api/generated/client';
import {getBracketHeight, type BracketViewport} from './bracketLayout';
import {findInitialRoundIndex} from './drawRules';

/** Fits a five-set score and a connector. The rest of the width shows the next round. */
const MIN_COLUMN_WIDTH = 300;
const COLUMN_WIDTH_RATIO = 0.78;
/** The rendered slots change once per this much vertical scrolling. */
const OFFSET_STEP = 200;
const SCROLL_EVENT_INTERVAL_MS = 32;

/** Connects the bracket's two scroll views. A change of round keeps the same part of the draw in view. */
export function useBracketScroll(rounds: DrawRound[]) {
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(0);
  const offsetRef = useRef(0);
  const pendingOffsetRef = useRef<number>(undefined);
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState({width: 0, height: 0});
  const [roundIndex, setRoundIndex] = useState(() =>
    findInitialRoundIndex(rounds),
  );
  const [steppedOffset, setSteppedOffset] = useState(0);
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    Math.round(size.width * COLUMN_WIDTH_RATIO),
  );
  const lastRoundOffset = (rounds.length - 1) * columnWidth;

  function updateOffset(offset: number): void {
    offsetRef.current = offset;
    setSteppedOffset(Math.round(offset / OFFSET_STEP) * OFFSET_STEP);
  }

  function updateRound(horizontalOffset: number): void {
    const nextIndex = Math.round(horizontalOffset / columnWidth);
    if (nextIndex !== roundIndex && rounds[nextIndex]) {
      const scale =
        getBracketHeight(rounds, nextIndex) /
        getBracketHeight(rounds, roundIndex);
      pendingOffsetRef.current = offsetRef.current * scale;
      updateOffset(pendingOffsetRef.current);
      setRoundIndex(nextIndex);
    }
  }

  // The scroll view clamps an offset to its content, so this waits for the new height.
  function applyPendingOffset(): void {
    if (pendingOffsetRef.current !== undefined) {
      verticalRef.current?.scrollTo({
        y: pendingOffsetRef.current,
        animated: false,
      });
      pendingOffsetRef.current = undefined;
    }
  }

  function scrollToRound(index: number, animated = !isMotionReduced): void {
    horizontalRef.current?.scrollTo({x: index * columnWidth, animated});
  }

  function alignRound(contentWidth: number): void {
    // Until the viewport is measured, the content is too narrow to scroll to the last round.
    const isMeasured = contentWidth > lastRoundOffset + columnWidth;
    // The height also changes in the middle of a swipe, which must not be interrupted.
    if (isMeasured && contentWidth !== contentWidthRef.current) {
      contentWidthRef.current = contentWidth;
      scrollToRound(roundIndex, false);
    }
  }

  const viewport: BracketViewport = {
    roundIndex,
    offset: steppedOffset,
    height: size.height,
  };
  const verticalProps: ScrollViewProps = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onLayout: event => setSize(event.nativeEvent.layout),
    onScroll: event => updateOffset(event.nativeEvent.contentOffset.y),
    onContentSizeChange: applyPendingOffset,
  };
  const horizontalProps: ScrollViewProps = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    snapToInterval: columnWidth,
    // The last round can reach the left edge too.
    contentContainerStyle: {
      width: lastRoundOffset + size.width,
    },
    onScroll: event => updateRound(event.nativeEvent.contentOffset.x),
    onContentSizeChange: alignRound,
  };

  return {
    viewport,
    columnWidth,
    scrollToRound,
    verticalProps: {...verticalProps, ref: verticalRef},
    horizontalProps: {...horizontalProps, ref: horizontalRef},
  };
}
