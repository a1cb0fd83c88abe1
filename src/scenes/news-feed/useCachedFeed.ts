import {useMemo} from 'react';
import type {FeedParams} from 'data/api/feedApi';
import type {Article} from 'data/api/generated/client';
import {selectCachedArticles} from 'data/redux/articleCache/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useUnblockedItems} from 'features/articles/useUnblockedItems';
import {removeDuplicateCards, sortNewestFirst} from 'utils/articles';

/** Builds the feed from the persisted articles. */
export function useCachedFeed({sort, topicId}: FeedParams): Article[] {
  const articles = useUnblockedItems(useAppSelector(selectCachedArticles));
  return useMemo(() => {
    const topicArticles = articles.filter(
      article => !topicId || article.topicIds.includes(topicId),
    );
    return removeDuplicateCards(
      sort === 'latest' ? sortNewestFirst(topicArticles) : topicArticles,
    );
  }, [articles, sort, topicId]);
}
