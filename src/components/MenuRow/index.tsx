import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Spinner} from 'components/Spinner';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {styles} from './styles';

export interface MenuRowProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Replaces `trailing` with a spinner and ignores presses. */
  isLoading?: boolean;
  trailing?: ReactNode;
}

/** One action in a sheet or a settings card. */
export function MenuRow({
  icon,
  label,
  description,
  isDestructive,
  isLoading,
  trailing,
  onPress,
  ...props
}: MenuRowProps) {
  const color = isDestructive ? 'primaryText' : 'text';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      aria-busy={isLoading}
      style={styles.row}
      onPress={isLoading ? undefined : onPress}
      {...props}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="subheading" color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="mutedText">
            {description}
          </Text>
        ) : null}
      </View>
      {isLoading ? <Spinner /> : trailing}
    </Touchable>
  );
}
