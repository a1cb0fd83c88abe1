import {View} from 'react-native';
import {SkewedBadge} from 'components/SkewedBadge';
import {Text} from 'components/Text';
import type {TournamentMatches} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {formatCategory} from 'features/matches/labels';
import {describeTopic} from 'features/topics/describeTopic';
import {FollowButton} from 'features/topics/FollowButton';
import {TopicAvatar} from 'features/topics/TopicAvatar';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {describeEdition} from './describeEdition';
import {styles} from './styles';

export interface TopicHeaderProps {
  topic: TopicSummary;
  /** The current edition of a tournament topic. */
  tournament?: TournamentMatches;
}

export function TopicHeader({topic, tournament}: TopicHeaderProps) {
  const now = useServerTime();
  const isTournament = topic.type === 'tournament';
  const badgeLabel = tournament
    ? formatCategory(tournament.category)
    : translate('topics.types.tournament');

  return (
    <View style={[styles.header, !isTournament && styles.headerWithAvatar]}>
      {!isTournament && <TopicAvatar topic={topic} size={72} />}
      <View style={styles.texts}>
        {isTournament && badgeLabel !== null && (
          <SkewedBadge label={badgeLabel} />
        )}
        <Text role="heading" variant="title" style={styles.name} isCompact>
          {topic.name}
        </Text>
        <View style={styles.detailRow}>
          <Text
            variant={isTournament ? 'caption' : 'bodySmall'}
            color="bodyText"
            style={styles.detail}
            isCompact>
            {tournament
              ? describeEdition(tournament, now)
              : describeTopic(topic)}
          </Text>
          <FollowButton topic={topic} />
        </View>
      </View>
    </View>
  );
}
