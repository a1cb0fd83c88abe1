import {View} from 'react-native';
import {Text} from 'components/Text';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {selectTimeFormat} from 'data/redux/settings/localeSelectors';
import {formatEventType} from 'features/matches/labels';
import {MatchStatusLabel} from 'features/matches/MatchStatusLabel';
import type {MatchDisplay} from 'features/matches/useMatchDisplay';
import {joinDetails} from 'utils/text';
import {HeroSide} from './HeroSide';
import {styles} from './styles';
import {summarizeMatch} from './summarizeMatch';
import {TopicLink} from './TopicLink';

export function MatchHero({display}: {display: MatchDisplay}) {
  const {match, status} = display;
  const timeFormat = useAppSelector(selectTimeFormat);
  const summary = summarizeMatch(display, useServerTime(), timeFormat);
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
          <MatchStatusLabel status={status} statusText={summary.statusText} />
          <Text
            variant="title"
            allowFontScaling={false}
            style={[styles.text, summary.isScore && styles.score]}>
            {summary.headline}
          </Text>
          <Text
            variant={hasPointLabel ? 'captionBold' : 'caption'}
            color={hasPointLabel ? 'primaryText' : 'bodyText'}
            style={styles.note}
            isCompact>
            {summary.note}
          </Text>
        </View>
        <HeroSide players={match.sideB.players} />
      </View>
    </>
  );
}
