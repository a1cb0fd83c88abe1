import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {styles} from './styles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control, with its pressed and disabled states.
 * Never nest two: screen readers cannot reach the inner one.
 */
export function Touchable({style, disabled, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
