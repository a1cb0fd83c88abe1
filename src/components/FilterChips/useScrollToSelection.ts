import {useEffect, useRef} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** Centres the chip of `selectedValue` when it changes, so that the selection is never off screen. */
export function useScrollToSelection(selectedValue: string) {
  const scrollViewRef = useRef<ScrollView>(null);
  const rowWidthRef = useRef(0);
  const chipCentersRef = useRef(new Map<string, number>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const center = chipCentersRef.current.get(selectedValue) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, center - rowWidthRef.current / 2),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedValue]);

  function setRowLayout(event: LayoutChangeEvent) {
    rowWidthRef.current = event.nativeEvent.layout.width;
  }

  function setChipLayout(value: string, event: LayoutChangeEvent) {
    const {x, width} = event.nativeEvent.layout;
    chipCentersRef.current.set(value, x + width / 2);
  }

  return {
    scrollViewProps: {ref: scrollViewRef, onLayout: setRowLayout},
    setChipLayout,
  };
}
