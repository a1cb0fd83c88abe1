import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {RefreshControl} from 'components/RefreshControl';
import {SectionHeader} from 'components/SectionHeader';
import {ArticleRows} from 'features/articles/ArticleRows';
import {MatchRows} from 'features/matches/MatchRows';
import {isInPlay} from 'features/matches/matchRules';
import {ReconnectingBanner} from 'features/matches/ReconnectingBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {VideoCards} from 'features/videos/VideoCards';
import {translate} from 'i18n';
import {MatchesSkeleton} from '../MatchesSkeleton';
import {buildEmptyState, type SectionProps} from '../sections';
import {StateContainer} from '../StateContainer';
import {styles} from '../styles';
import {useOverviewViewModel} from './useOverviewViewModel';

interface GroupProps extends PropsWithChildren {
  name: 'inPlay' | 'scheduled' | 'matches' | 'news' | 'videos';
  onSeeAll?: () => void;
}

function Group({name, onSeeAll, children}: GroupProps) {
  return (
    <>
      <View style={styles.inset}>
        <SectionHeader
          title={translate(`topicDetail.overview.${name}`)}
          action={
            onSeeAll && {
              label: translate('topicDetail.seeAll'),
              onPress: onSeeAll,
            }
          }
        />
      </View>
      {children}
    </>
  );
}

export function OverviewSection({topicId, onSelectSection}: SectionProps) {
  const {currentMatch, results, articles, videos, refresh, ...state} =
    useOverviewViewModel(topicId);

  if (state.isLoading || state.isEmpty) {
    return (
      <StateContainer>
        {state.isComplete ? (
          <EmptyState
            {...buildEmptyState('overview', 'refresh', refresh.onRefresh)}
          />
        ) : (
          <QueryFallback query={state.query} skeleton={<MatchesSkeleton />} />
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
        {currentMatch && (
          <Group name={isInPlay(currentMatch) ? 'inPlay' : 'scheduled'}>
            <MatchRows matches={[currentMatch]} />
          </Group>
        )}
        {results.length > 0 && (
          <Group name="matches" onSeeAll={() => onSelectSection('matches')}>
            <MatchRows matches={results} />
          </Group>
        )}
        {articles.length > 0 && (
          <Group name="news" onSeeAll={() => onSelectSection('news')}>
            <ArticleRows items={articles} />
          </Group>
        )}
        {videos.length > 0 && (
          <Group name="videos" onSeeAll={() => onSelectSection('videos')}>
            <VideoCards items={videos} />
          </Group>
        )}
      </ScrollView>
    </>
  );
}
