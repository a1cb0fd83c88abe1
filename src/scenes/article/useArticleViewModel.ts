import {useGetArticleQuery} from 'data/api/feedApi';
import {useLocalArticles} from 'features/articles/useLocalArticles';

/** The copy on the phone shows at once, offline, and after the server has pruned the article. */
export function useArticleViewModel(articleId: string) {
  const query = useGetArticleQuery({articleId});
  const [localArticle] = useLocalArticles('id', articleId);

  return {
    article: query.currentData ?? localArticle,
    topics: query.currentData?.topics ?? [],
    query,
  };
}
