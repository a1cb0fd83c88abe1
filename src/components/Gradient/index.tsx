import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Rect} from 'react-native-svg';
import type {GradientName} from 'theme';
import {GradientDefinition, type GradientDirection} from './GradientDefinition';
import {styles} from './styles';

interface GradientProps {
  name: GradientName;
  direction?: GradientDirection;
  borderRadius?: number;
}

/** Fills its parent. Render it before the content that it lies behind. */
export function Gradient({
  name,
  direction = 'diagonal',
  borderRadius,
}: GradientProps) {
  const id = useId();
  return (
    <View aria-hidden style={[styles.fill, {borderRadius}]}>
      {/* On a phone, a shape sized in percent keeps its first size when the view is resized. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <GradientDefinition id={id} name={name} direction={direction} />
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
