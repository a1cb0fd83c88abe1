import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {styles} from './styles';

interface ChipProps extends Omit<
  TouchableProps,
  'children' | 'role' | 'style'
> {
  label: string;
  /** `radio` for one filter of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** A flag or icon before the label. */
  leading?: ReactNode;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  leading,
  ...props
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <Text
          variant="label"
          color={isSelected ? 'text' : 'bodyText'}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
