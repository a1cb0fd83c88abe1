import {View} from 'react-native';
import {artwork} from 'assets';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Picture} from 'components/Picture';
import {SkewedBadge} from 'components/SkewedBadge';
import {Text} from 'components/Text';
import {useListSuggestedTopicsQuery} from 'data/api/topicsApi';
import {useFollowedTopics} from 'features/topics/useFollowedTopics';
import {translate} from 'i18n';
import {radii} from 'theme';
import {selectExamplePlayers} from './selectExamplePlayers';
import {styles} from './styles';

const EVENTS = ['start', 'result'] as const;

/** Two notifications in the server's wording, about a player whom the user has just followed. */
export function NotificationExamples() {
  const followedTopics = useFollowedTopics();
  const {data: suggestedTopics = []} = useListSuggestedTopicsQuery();
  const players = selectExamplePlayers([...followedTopics, ...suggestedTopics]);

  return (
    <Picture artwork={artwork.hard.stadium} style={styles.examples}>
      <Gradient name="imageScrim" direction="vertical" />
      <View style={styles.badge}>
        <SkewedBadge
          label={translate('onboarding.notifications.examples.label')}
        />
      </View>
      {EVENTS.map(event => (
        <View key={event} accessible style={styles.notification}>
          <View style={styles.appIcon}>
            <Gradient name="primary" borderRadius={radii.small} />
            <Icon name="tennis-ball" color="success" />
          </View>
          <View style={styles.flexible}>
            <Text variant="label">
              {translate(`onboarding.notifications.examples.${event}`, players)}
            </Text>
            <Text variant="bodySmall" color="bodyText">
              {translate('onboarding.notifications.examples.round')}
            </Text>
          </View>
        </View>
      ))}
    </Picture>
  );
}
