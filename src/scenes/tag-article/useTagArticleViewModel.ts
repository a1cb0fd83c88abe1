import {useState} from 'react';
import {useGetArticleQuery} from 'data/api/feedApi';
import {useListArticleTagsQuery} from 'data/api/tagsApi';
import {useLocalArticles} from 'features/articles/useLocalArticles';
import {refetchActiveQueries} from 'features/query-state/refetchActiveQueries';
import {useFollowedTopics} from 'features/topics/useFollowedTopics';
import {useFollowSuggestions} from 'features/topics/useFollowSuggestions';
import {useTopicSearch} from 'features/topics/useTopicSearch';

export function useTagArticleViewModel(articleId: string) {
  const [input, setInput] = useState('');
  const tagsQuery = useListArticleTagsQuery(
    {articleId},
    {refetchOnMountOrArgChange: true},
  );
  const articleQuery = useGetArticleQuery({articleId});
  const [localArticle] = useLocalArticles('id', articleId);
  const suggestions = useFollowSuggestions();
  const followedTopics = useFollowedTopics();

  return {
    article: articleQuery.currentData ?? localArticle,
    assignedTopics: articleQuery.currentData?.topics ?? [],
    candidateTopics: [...followedTopics, ...suggestions.topics],
    tagList: tagsQuery.currentData,
    query: {
      ...tagsQuery,
      refetch: () =>
        refetchActiveQueries([tagsQuery, articleQuery, suggestions.query]),
    },
    input,
    setInput,
    search: useTopicSearch(input),
  };
}
