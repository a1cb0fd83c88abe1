import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {styles} from './styles';
import {useDigestSummary} from './useDigestSummary';

/** Opens the digest. It includes the screen margin, and is shown in every state of its query. */
export function DigestCard() {
  const navigation = useNavigation();
  const title = translate('digest.title');
  const summary = useDigestSummary();

  return (
    <Card style={styles.card}>
      <Gradient name="redTint" direction="horizontal" />
      <Touchable
        aria-label={`${title}, ${summary}`}
        style={styles.content}
        onPress={() => navigation.navigate('Digest')}>
        <Icon name="timer-outline" size={28} color="highlight" />
        <View style={styles.texts}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="mutedText">
            {summary}
          </Text>
        </View>
        <Icon name="chevron-right" size={22} color="mutedText" />
      </Touchable>
    </Card>
  );
}
