import {Icon, type IconName} from 'components/Icon';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {ColorName} from 'theme';
import {styles} from './styles';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}
