import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import type {ArticleTagList} from 'data/api/generated/client';
import {NoResultsState} from 'features/query-state/NoResultsState';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {TagRow} from 'features/tags/TagRow';
import type {TopicSearch} from 'features/topics/useTopicSearch';

interface SearchResultsProps {
  articleId: string;
  tagList: ArticleTagList;
  search: TopicSearch;
  onClearSearch: () => void;
}

export function SearchResults({
  search: {topics, query},
  onClearSearch,
  ...rowProps
}: SearchResultsProps) {
  if (!topics) {
    return <QueryFallback query={query} skeleton={<AvatarRowsSkeleton />} />;
  }
  if (topics.length === 0) {
    return <NoResultsState onClearSearch={onClearSearch} />;
  }
  return topics.map(topic => (
    <TagRow key={topic.id} topic={topic} {...rowProps} />
  ));
}
