import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

export function RevealCard({onReveal}: {onReveal: () => void}) {
  return (
    <Card style={[styles.card, styles.revealCard]}>
      <View>
        <Text role="heading" variant="heading">
          {translate('scores.spoilerFree.maskedTitle')}
        </Text>
        <Text variant="bodySmall" color="mutedText">
          {translate('scores.spoilerFree.maskedMessage')}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon="eye-outline"
        label={translate('scores.spoilerFree.revealMatch')}
        onPress={onReveal}
      />
    </Card>
  );
}
