import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  colors,
  maxFontScales,
  textVariants,
  type ColorName,
  type TextVariant,
} from 'theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Limits system text scaling, for text inside a part of fixed width. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCompact,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={
        isCompact ? maxFontScales.compact : maxFontScales.content
      }
      style={[textVariants[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
