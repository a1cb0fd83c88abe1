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
}

/** Fills a view that has no content, and says what to do next. */
export function EmptyState({icon, title, message, action}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Gradient name="glow" direction="fromCenter" />
        <Icon name={icon} size={44} color="primaryText" />
      </View>
      <Text role="heading" variant="headline" style={styles.text}>
        {title}
      </Text>
      <Text color="mutedText" style={styles.text}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}
