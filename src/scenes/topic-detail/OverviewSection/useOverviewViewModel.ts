import {useFeed} from 'features/articles/useFeed';
import {hasResult} from 'features/matches/matchRules';
import {refetchActiveQueries} from 'features/query-state/refetchActiveQueries';
import {useRefresh} from 'features/query-state/useRefresh';
import {usePlayerMatches} from '../useTopicMatches';

const MAX_RESULT_COUNT = 2;
const MAX_ARTICLE_COUNT = 3;
const MAX_VIDEO_COUNT = 1;

/** The first items of each other section of a player's page, whose responses it shares. */
export function useOverviewViewModel(topicId: string) {
  const {matches, query: matchesQuery} = usePlayerMatches(topicId);
  const news = useFeed({topicId, kind: 'article', sort: 'latest'});
  const videos = useFeed({topicId, kind: 'video', sort: 'latest'});
  const queries = {
    matches: {...matchesQuery, data: matches},
    news: news.query,
    videos: videos.query,
  };
  const queryList = Object.values(queries);

  const refetch = () => refetchActiveQueries(queryList);

  return {
    currentMatch: matches?.find(match => !hasResult(match)),
    results: matches?.filter(hasResult).slice(0, MAX_RESULT_COUNT) ?? [],
    articles: news.items.slice(0, MAX_ARTICLE_COUNT),
    videos: videos.items.slice(0, MAX_VIDEO_COUNT),
    isEmpty: [matches, news.items, videos.items].every(items => !items?.length),
    // The parts appear together, so that a late response moves nothing.
    isLoading: queryList.some(query => !query.data && !query.error),
    isComplete: queryList.every(query => query.data),
    queries,
    combinedQuery: {
      error: queryList.find(query => query.error)?.error,
      isFetching: queryList.some(query => query.isFetching),
      refetch,
    },
    refresh: useRefresh(refetch),
  };
}
