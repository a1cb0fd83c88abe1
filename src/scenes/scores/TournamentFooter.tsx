import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {TournamentMatches} from 'data/api/generated/client';
import {translate} from 'i18n';
import {styles} from './styles';

export function TournamentFooter({
  tournament,
}: {
  tournament: TournamentMatches;
}) {
  const navigation = useNavigation();
  const {name, topicId, matches} = tournament;
  return (
    <View style={[styles.cardSection, styles.cardBottom]}>
      {matches.length === 0 && (
        <Text variant="bodySmall" color="mutedText" style={styles.noSchedule}>
          {translate('scores.tournament.noSchedule')}
        </Text>
      )}
      <Touchable
        role="link"
        aria-label={translate('scores.tournament.pageLabel', {name})}
        onPress={() => navigation.navigate('TopicDetail', {topicId})}
        style={styles.footer}>
        <Icon name="tournament" size={18} color="mutedText" />
        <Text variant="label" color="bodyText" style={styles.texts}>
          {translate('scores.tournament.page')}
        </Text>
        <Icon name="chevron-right" size={22} color="mutedText" />
      </Touchable>
    </View>
  );
}
