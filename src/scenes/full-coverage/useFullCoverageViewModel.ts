import {useMemo} from 'react';
import {useGetClusterQuery} from 'data/api/feedApi';
import type {Article} from 'data/api/generated/client';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useLocalArticles} from 'features/articles/useLocalArticles';
import {useShareLink} from 'features/articles/useShareLink';
import {useUnblockedItems} from 'features/articles/useUnblockedItems';
import {useRefresh} from 'features/query-state/useRefresh';
import {useOpenTopicsSection} from 'features/tabs/useOpenTopicsSection';
import {buildCoverage} from './buildCoverage';

/** Part of a cluster is shown only offline, and only if it is more than the feed's card. */
function canShowLocalArticles(articles: Article[], isOnline: boolean): boolean {
  const isComplete = articles.every(
    ({articleCount}) => articleCount <= articles.length,
  );
  return articles.length > 1 && (isComplete || !isOnline);
}

export function useFullCoverageViewModel(clusterId: string) {
  const query = useGetClusterQuery({clusterId});
  const localArticles = useLocalArticles('clusterId', clusterId);
  const isOnline = useAppSelector(selectIsOnline);

  const loadedArticles =
    query.currentData?.articles ??
    (canShowLocalArticles(localArticles, isOnline) ? localArticles : undefined);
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
    openBlockedList: useOpenTopicsSection('blocked'),
  };
}
