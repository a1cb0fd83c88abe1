import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

interface RevealCardProps {
  message: string;
  buttonLabel: string;
  onReveal: () => void;
}

/** Replaces a whole section that spoiler-free mode masks. It includes the screen margin. */
export function RevealCard({message, buttonLabel, onReveal}: RevealCardProps) {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="heading">
          {translate('scores.spoilerFree.maskedTitle')}
        </Text>
        <Text variant="bodySmall" color="mutedText">
          {message}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon="eye-outline"
        label={buttonLabel}
        onPress={onReveal}
      />
    </Card>
  );
}
