import {useEffect, useState} from 'react';
import type {ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {styles} from './styles';

const INITIAL_OPACITY = 0.55;
const FADE_DURATION_MS = 1400;

interface ChangeHighlightProps {
  matchId: string;
  value: string | number;
  style?: ViewStyle;
}

function FadingFill({style}: Pick<ChangeHighlightProps, 'style'>) {
  const opacity = useSharedValue(INITIAL_OPACITY);
  const fadeStyle = useAnimatedStyle(
    () => ({opacity: opacity.get()}),
    [opacity],
  );

  useEffect(() => {
    opacity.set(withTiming(0, {duration: FADE_DURATION_MS}));
  }, [opacity]);

  return (
    <Animated.View
      testID="score-highlight"
      style={[styles.highlight, style, fadeStyle]}
    />
  );
}

/** Briefly fills its parent when `value` changes, but not when a list reuses the row. */
export function ChangeHighlight({matchId, value, style}: ChangeHighlightProps) {
  const [previous, setPrevious] = useState({matchId, value, hasChanged: false});
  if (previous.matchId !== matchId || previous.value !== value) {
    setPrevious({matchId, value, hasChanged: previous.matchId === matchId});
  }
  return previous.hasChanged ? <FadingFill key={value} style={style} /> : null;
}
