import {View} from 'react-native';
import {Button} from 'components/Button';
import {Gradient} from 'components/Gradient';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {styles} from './styles';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
  /** For a section below other content, where the full size would end off screen. */
  isCompact?: boolean;
  /** Draws the icon in the success colour, so that it does not resemble an error. */
  isSuccess?: boolean;
}

/** Fills a view that has no content, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact,
  isSuccess,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View
        style={[
          styles.iconCircle,
          isCompact && styles.compactIconCircle,
          isSuccess && styles.successIconCircle,
        ]}>
        {!isSuccess && <Gradient name="glow" direction="fromCenter" />}
        <Icon
          name={icon}
          size={isCompact ? 26 : 44}
          color={isSuccess ? 'success' : 'primaryText'}
        />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'headline'}
        style={styles.text}>
        {title}
      </Text>
      <Text
        variant={isCompact ? 'bodySmall' : 'body'}
        color="mutedText"
        style={styles.text}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant={isCompact ? 'secondary' : 'primary'}
          onPress={action.onPress}
          style={[styles.action, isCompact && styles.compactAction]}
        />
      )}
    </View>
  );
}
