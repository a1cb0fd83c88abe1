import {LinearGradient, RadialGradient, Stop} from 'react-native-svg';
import {gradients, type GradientName, type GradientStop} from 'theme';

const LINEAR_END_POINTS = {
  horizontal: {x2: '100%', y2: '0%'},
  vertical: {x2: '0%', y2: '100%'},
  diagonal: {x2: '100%', y2: '100%'},
};
const RADIAL_CIRCLES = {
  fromCenter: {cx: '50%', cy: '50%', r: '50%'},
  fromTopRight: {cx: '90%', cy: '5%', r: '85%'},
};

export type GradientDirection =
  keyof typeof LINEAR_END_POINTS | keyof typeof RADIAL_CIRCLES;

interface GradientDefinitionProps {
  id: string;
  name: GradientName;
  direction: GradientDirection;
}

export function GradientDefinition({
  id,
  name,
  direction,
}: GradientDefinitionProps) {
  const stops = gradients[name].map(
    ({offset, color, opacity = 1}: GradientStop) => (
      <Stop
        key={offset}
        offset={offset}
        stopColor={color}
        stopOpacity={opacity}
      />
    ),
  );

  if (direction === 'fromCenter' || direction === 'fromTopRight') {
    return (
      <RadialGradient id={id} {...RADIAL_CIRCLES[direction]}>
        {stops}
      </RadialGradient>
    );
  }
  return (
    <LinearGradient id={id} x1="0%" y1="0%" {...LINEAR_END_POINTS[direction]}>
      {stops}
    </LinearGradient>
  );
}
