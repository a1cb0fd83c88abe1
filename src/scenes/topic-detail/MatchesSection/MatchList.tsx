import type {ListRenderItem} from '@shopify/flash-list';
import {useCallback} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {PagedList} from 'components/PagedList';
import {SectionHeader} from 'components/SectionHeader';
import type {Match} from 'data/api/generated/client';
import {MatchRow} from 'features/matches/MatchRow';
import {hasResult, isInPlay} from 'features/matches/matchRules';
import {ReconnectingBanner} from 'features/matches/ReconnectingBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {useRefresh} from 'features/query-state/useRefresh';
import {translate} from 'i18n';
import {MatchesSkeleton} from '../MatchesSkeleton';
import {buildEmptyState, type SectionProps} from '../sections';
import {styles} from '../styles';
import type {TopicMatches} from '../useTopicMatches';

interface MatchListProps
  extends TopicMatches, Pick<SectionProps, 'onSelectSection'> {
  hasTournamentName?: boolean;
  /** Selects the matches whose players spoiler-free mode masks too. */
  isLaterRound?: (match: Match) => boolean;
}

function getGroupTitle(match: Match): string {
  const unfinishedGroup = isInPlay(match) ? 'inPlay' : 'scheduled';
  const group = hasResult(match) ? 'results' : unfinishedGroup;
  return translate(`topicDetail.matchGroups.${group}`);
}

export function MatchList({
  matches,
  query,
  hasTournamentName,
  isLaterRound,
  onSelectSection,
}: MatchListProps) {
  const refresh = useRefresh(query.refetch);

  const renderItem = useCallback<ListRenderItem<Match>>(
    ({item: match, index}) => {
      const title = getGroupTitle(match);
      const previousMatch = matches?.[index - 1];
      const startsGroup =
        !previousMatch || getGroupTitle(previousMatch) !== title;
      return (
        <View style={styles.inset}>
          {startsGroup && <SectionHeader title={title} />}
          <Card hasGlow={match.status === 'live'} style={styles.matchCard}>
            <MatchRow
              match={match}
              hasTournamentName={hasTournamentName}
              isLaterRound={isLaterRound?.(match)}
            />
          </Card>
        </View>
      );
    },
    [hasTournamentName, isLaterRound, matches],
  );

  return (
    <>
      {matches && <ReconnectingBanner />}
      <PagedList
        data={matches}
        keyExtractor={match => match.id}
        renderItem={renderItem}
        refresh={refresh}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          matches ? (
            <EmptyState
              {...buildEmptyState('matches', 'readNews', () =>
                onSelectSection('news'),
              )}
            />
          ) : (
            <QueryFallback query={query} skeleton={<MatchesSkeleton />} />
          )
        }
      />
    </>
  );
}
