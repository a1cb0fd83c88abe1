import {ScrollView} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {RefreshControl} from 'components/RefreshControl';
import {ArticleRows} from 'features/articles/ArticleRows';
import {MatchRows} from 'features/matches/MatchRows';
import {isInPlay} from 'features/matches/matchRules';
import {ReconnectingBanner} from 'features/matches/ReconnectingBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {VideoCards} from 'features/videos/VideoCards';
import {MatchesSkeleton} from '../MatchesSkeleton';
import {PlayerMatchesMask} from '../PlayerMatchesMask';
import {buildEmptyState, type SectionProps} from '../sections';
import {StateContainer} from '../StateContainer';
import {styles} from '../styles';
import {OverviewGroup} from './OverviewGroup';
import {useOverviewViewModel} from './useOverviewViewModel';

export function OverviewSection({topicId, onSelectSection}: SectionProps) {
  const {currentMatch, results, articles, videos, queries, refresh, ...state} =
    useOverviewViewModel(topicId);

  if (state.isLoading || state.isEmpty) {
    return (
      <StateContainer>
        {state.isComplete ? (
          <EmptyState
            {...buildEmptyState('overview', 'refresh', refresh.onRefresh)}
          />
        ) : (
          <QueryFallback
            query={state.combinedQuery}
            skeleton={<MatchesSkeleton />}
          />
        )}
      </StateContainer>
    );
  }
  return (
    <>
      {currentMatch && <ReconnectingBanner />}
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
          />
        }>
        <PlayerMatchesMask matches={results}>
          {currentMatch && (
            <OverviewGroup
              name={isInPlay(currentMatch) ? 'inPlay' : 'scheduled'}
              query={queries.matches}>
              <MatchRows matches={[currentMatch]} />
            </OverviewGroup>
          )}
          <OverviewGroup
            name="matches"
            query={queries.matches}
            isEmpty={results.length === 0}
            onSeeAll={() => onSelectSection('matches')}>
            <MatchRows matches={results} />
          </OverviewGroup>
        </PlayerMatchesMask>
        <OverviewGroup
          name="news"
          query={queries.news}
          isEmpty={articles.length === 0}
          onSeeAll={() => onSelectSection('news')}>
          <ArticleRows items={articles} />
        </OverviewGroup>
        <OverviewGroup
          name="videos"
          query={queries.videos}
          isEmpty={videos.length === 0}
          onSeeAll={() => onSelectSection('videos')}>
          <VideoCards items={videos} />
        </OverviewGroup>
      </ScrollView>
    </>
  );
}
