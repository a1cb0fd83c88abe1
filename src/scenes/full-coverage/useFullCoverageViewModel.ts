import {useMemo} from 'react';
import {useGetClusterQuery} from 'data/api/feedApi';
import {useArticleNavigation} from 'features/articles/useArticleNavigation';
import {useLocalArticles} from 'features/articles/useLocalArticles';
import {useShareLink} from 'features/articles/useShareLink';
import {useUnblockedItems} from 'features/articles/useUnblockedItems';
import {useRefresh} from 'features/query-state/useRefresh';
import {buildCoverage} from './buildCoverage';

export function useFullCoverageViewModel(clusterId: string) {
  const query = useGetClusterQuery({clusterId});
  const localArticles = useLocalArticles('clusterId', clusterId);
  const {openBlockedList} = useArticleNavigation();

  // A single local article is only the feed's card, not the cluster.
  const loadedArticles =
    query.currentData?.articles ??
    (localArticles.length > 1 ? localArticles : undefined);
  const leadArticleId =
    query.currentData?.leadArticleId ?? localArticles[0]?.id;
  const articles = useUnblockedItems(loadedArticles);
  const coverage = useMemo(
    () => buildCoverage(articles, leadArticleId),
    [articles, leadArticleId],
  );

  return {
    coverage,
    isLoaded: loadedArticles !== undefined,
    query,
    refresh: useRefresh(query.refetch),
    shareLink: useShareLink(),
    openBlockedList,
  };
}
