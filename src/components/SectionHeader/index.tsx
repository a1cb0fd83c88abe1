import {View} from 'react-native';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {styles} from './styles';

interface SectionHeaderProps {
  title: string;
  /** `overline` is the small grey label above a group of controls. */
  variant?: 'heading' | 'overline';
  action?: {label: string; onPress: () => void};
}

export function SectionHeader({
  title,
  variant = 'heading',
  action,
}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={variant}
        color={variant === 'heading' ? 'text' : 'mutedText'}
        style={styles.title}>
        {title}
      </Text>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}
