import {View} from 'react-native';
import {Text} from 'components/Text';
import {formatEventType} from 'features/matches/labels';
import {MatchStatusLabel} from 'features/matches/MatchStatusLabel';
import type {MatchDisplay} from 'features/matches/useMatchDisplay';
import {joinDetails} from 'utils/text';
import {HeroSide} from './HeroSide';
import {formatHeadline, formatNote} from './labels';
import {styles} from './styles';
import {TopicLink} from './TopicLink';

export function MatchHero({display}: {display: MatchDisplay}) {
  const {match, status, statusText} = display;
  const hasPointLabel = status === 'live' && match.pointLabel !== null;

  return (
    <>
      <TopicLink topicId={match.tournament.topicId} style={styles.tournament}>
        <Text variant="label" style={styles.text}>
          {match.tournament.name}
        </Text>
        <Text variant="caption" color="bodyText" style={styles.text}>
          {joinDetails([formatEventType(match.eventType), match.court])}
        </Text>
      </TopicLink>
      <View style={styles.sides}>
        <HeroSide players={match.sideA.players} />
        <View accessible style={styles.summary}>
          <MatchStatusLabel status={status} statusText={statusText} />
          <Text
            variant="display"
            allowFontScaling={false}
            style={[styles.text, match.sets.length > 0 && styles.score]}>
            {formatHeadline(display)}
          </Text>
          <Text
            variant={hasPointLabel ? 'captionBold' : 'caption'}
            color={hasPointLabel ? 'primaryText' : 'bodyText'}
            style={styles.note}
            isCompact>
            {formatNote(display)}
          </Text>
        </View>
        <HeroSide players={match.sideB.players} />
      </View>
    </>
  );
}
