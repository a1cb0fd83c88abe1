import {useId, useState, type PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, Rect} from 'react-native-svg';
import {GradientDefinition} from 'components/Gradient/GradientDefinition';
import {colors, SKEW_DEGREES, type GradientName} from 'theme';

const SKEW_SLOPE = Math.tan((-SKEW_DEGREES * Math.PI) / 180);
const CORNER_RADIUS_RATIO = 0.28;
const STROKE_WIDTH = 1;

interface SkewedBoxProps extends PropsWithChildren {
  /** Without a gradient, the box is a red outline. */
  gradient?: GradientName;
  style?: StyleProp<ViewStyle>;
}

/** A rounded parallelogram, drawn in SVG because Android ignores `skewX` on a view. */
export function SkewedBox({gradient, style, children}: SkewedBoxProps) {
  const id = useId();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const skewWidth = height * SKEW_SLOPE;

  return (
    <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <Svg
          aria-hidden
          width={width}
          height={height}
          style={StyleSheet.absoluteFill}>
          <Defs>
            {gradient && (
              <GradientDefinition
                id={id}
                name={gradient}
                direction="diagonal"
              />
            )}
          </Defs>
          <Rect
            x={skewWidth}
            y={STROKE_WIDTH / 2}
            width={width - skewWidth}
            height={height - STROKE_WIDTH}
            rx={height * CORNER_RADIUS_RATIO}
            transform={`skewX(${SKEW_DEGREES})`}
            fill={gradient ? `url(#${id})` : colors.scrim}
            stroke={gradient ? undefined : colors.liveBorder}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      )}
      <View>{children}</View>
    </View>
  );
}
