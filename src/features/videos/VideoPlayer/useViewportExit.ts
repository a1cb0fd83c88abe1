import {useEffect, useRef, useState, type RefObject} from 'react';
import type {View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {HEADER_HEIGHT} from 'theme';

const MEASURE_INTERVAL_MS = 300;

/**
 * Calls `onExit` once the view with the returned ref is under the header or below the screen.
 * It measures the view, so it needs nothing from the list or scroll view around it.
 */
export function useViewportExit(onExit: () => void): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // Read once, because full-screen playback can rotate the window.
  const [viewport] = useState({
    top: frame.y + insets.top + HEADER_HEIGHT,
    bottom: frame.y + frame.height - insets.bottom,
  });

  useEffect(() => {
    const timer = setInterval(() => {
      viewRef.current?.measureInWindow((_x, y, _width, height) => {
        if (y + height < viewport.top || y > viewport.bottom) {
          onExit();
        }
      });
    }, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [onExit, viewport]);

  return viewRef;
}
