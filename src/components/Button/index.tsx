import {Gradient} from 'components/Gradient';
import {Icon, type IconName} from 'components/Icon';
import {Spinner} from 'components/Spinner';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {radii} from 'theme';
import {styles} from './styles';

const TEXT_COLORS = {
  primary: 'text',
  secondary: 'text',
  danger: 'primaryText',
  plain: 'bodyText',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  style,
  ...props
}: ButtonProps) {
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
      {...props}>
      {variant === 'primary' && (
        <Gradient name="primary" borderRadius={radii.control} />
      )}
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="subheading" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
