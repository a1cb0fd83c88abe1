import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {ColorName} from 'theme';
import {styles} from './styles';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
}

/** An inline action, such as "See all" or "Undo". */
export function TextButton({
  label,
  color = 'primaryText',
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
