import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo, useState} from 'react';
import type {TopicType} from 'data/api/generated/client';
import {flattenPages} from 'data/api/pagination';
import {useListSourcesQuery} from 'data/api/sourcesApi';
import {useListTopicsByTypeInfiniteQuery} from 'data/api/topicsApi';
import {getPaginationState} from 'features/query-state/getPaginationState';
import {useRefresh} from 'features/query-state/useRefresh';
import {useTopicSearch} from 'features/topics/useTopicSearch';
import {translate} from 'i18n';
import {buildSearchGroups, createSourceRow, createTopicRow} from './rows';

type Category = TopicType | 'source';

const CATEGORIES: Category[] = [
  'player',
  'tournament',
  'source',
  'theme',
  'tour',
];

function useCategoryList(category: Category) {
  const isSourceList = category === 'source';
  const sourcesQuery = useListSourcesQuery();
  const topicsQuery = useListTopicsByTypeInfiniteQuery(
    isSourceList ? skipToken : category,
  );
  const query = isSourceList ? sourcesQuery : topicsQuery;
  const sources = sourcesQuery.data?.items;
  const topicPages = topicsQuery.currentData?.pages;

  const rows = useMemo(
    () =>
      isSourceList
        ? sources?.filter(source => source.active).map(createSourceRow)
        : topicPages && flattenPages(topicPages).map(createTopicRow),
    [isSourceList, sources, topicPages],
  );
  return {
    rows,
    query,
    refresh: useRefresh(() => query.refetch({refetchCachedPages: false})),
    pagination: isSourceList ? undefined : getPaginationState(topicsQuery),
  };
}

function useSearchList(input: string) {
  const {isActive, topics, query} = useTopicSearch(input);
  const sources = useListSourcesQuery().data?.items;
  const rows = useMemo(
    () => topics && buildSearchGroups(input, topics, sources ?? []),
    [input, sources, topics],
  );
  return isActive
    ? {rows, query, refresh: undefined, pagination: undefined}
    : null;
}

export function useDiscoverViewModel() {
  const [input, setInput] = useState('');
  const [category, setCategory] = useState<Category>('player');
  const categoryList = useCategoryList(category);
  const searchList = useSearchList(input);

  return {
    input,
    setInput,
    isSearching: searchList !== null,
    category,
    categoryOptions: CATEGORIES.map(value => ({
      value,
      label: translate(`topics.groups.${value}`),
    })),
    setCategory,
    /** Its `rows` are undefined until its `query` has succeeded. */
    list: searchList ?? categoryList,
  };
}
