import {useEffect, type PropsWithChildren} from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {translate} from 'i18n';
import {radii} from 'theme';
import {styles} from './styles';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

/** Wraps the `SkeletonBlock`s of one loading view, pulses them, and announces "Loading". */
export function Skeleton({
  style,
  children,
}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(
    () => ({opacity: opacity.get()}),
    [opacity],
  );

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PULSE_OPACITY, {duration: PULSE_DURATION_MS}),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[styles.skeleton, style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  borderRadius = radii.small,
}: SkeletonBlockProps) {
  return <View style={[styles.block, {width, height, borderRadius}]} />;
}
