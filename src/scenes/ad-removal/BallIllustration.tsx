import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {GradientDefinition} from 'components/Gradient/GradientDefinition';
import {colors} from 'theme';

// Coordinates are relative to the ball's centre.
const BALL_RADIUS = 60;
const SEAMS_PATH = 'M-38 -43 Q2 0 -38 43 M38 -43 Q-2 0 38 43';
const RINGS = [
  {r: 78, strokeOpacity: 0.5},
  {r: 100, strokeOpacity: 0.24},
  {r: 126, strokeOpacity: 0.1},
];
const TRAILS = [
  {x: -170, y: -50, width: 170, height: 8},
  {x: -250, y: -30, width: 250, height: 22},
  {x: -215, y: 2, width: 215, height: 26},
  {x: -150, y: 40, width: 150, height: 10},
];

/** A ball in flight. It scales to fit its parent and aligns right. */
export function BallIllustration({trailColor}: {trailColor: string}) {
  const trailId = useId();
  const shadowId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 356 330"
        preserveAspectRatio="xMaxYMid meet">
        <Defs>
          <LinearGradient id={trailId}>
            <Stop offset={0} stopColor={trailColor} stopOpacity={0} />
            <Stop offset={0.8} stopColor={trailColor} />
          </LinearGradient>
          <GradientDefinition
            id={shadowId}
            name="imageScrim"
            direction="vertical"
          />
        </Defs>
        <G transform="translate(236 140) rotate(-20)">
          {RINGS.map(ring => (
            <Circle key={ring.r} {...ring} fill="none" stroke={trailColor} />
          ))}
          {TRAILS.map(trail => (
            <Rect key={trail.y} {...trail} fill={`url(#${trailId})`} />
          ))}
          <Circle r={BALL_RADIUS} fill={colors.success} />
          <Path
            d={SEAMS_PATH}
            fill="none"
            stroke={colors.text}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Circle r={BALL_RADIUS} fill={`url(#${shadowId})`} opacity={0.4} />
        </G>
      </Svg>
    </View>
  );
}
