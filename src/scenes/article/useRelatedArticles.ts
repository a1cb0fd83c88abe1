import type {Article, Topic} from 'data/api/generated/client';
import {selectCachedArticles} from 'data/redux/articleCache/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useFeed} from 'features/articles/useFeed';
import {useUnblockedItems} from 'features/articles/useUnblockedItems';
import {translate} from 'i18n';
import {removeDuplicateCards} from 'utils/articles';

const MAX_RELATED_ARTICLES = 5;

interface RelatedArticles {
  title: string;
  items: Article[];
  isLoading: boolean;
}

function selectOtherClusters(items: Article[], article: Article): Article[] {
  return removeDuplicateCards([article, ...items]).slice(
    1,
    MAX_RELATED_ARTICLES + 1,
  );
}

/** Other stories on the article's first topic. Without any, as when offline, the cached feed. */
export function useRelatedArticles(
  article: Article,
  topics: Topic[],
): RelatedArticles {
  const [topicId] = article.topicIds;
  const topic = topics.find(({id}) => id === topicId);
  const feed = useFeed({topicId});
  const cachedItems = useUnblockedItems(useAppSelector(selectCachedArticles));
  const feedItems = selectOtherClusters(feed.items, article);
  const isLoading = !feed.query.data && feed.query.isFetching;
  const usesFeed = isLoading || feedItems.length > 0;

  return {
    title:
      usesFeed && topic
        ? translate('news.article.moreOnTopic', {topic: topic.name})
        : translate('news.article.moreStories'),
    items: usesFeed ? feedItems : selectOtherClusters(cachedItems, article),
    isLoading,
  };
}
