import {useMemo} from 'react';
import {useListFeedPagesInfiniteQuery, type FeedParams} from 'data/api/feedApi';
import type {Article} from 'data/api/generated/client';
import {getPaginationState} from 'features/query-state/getPaginationState';
import {useRefresh} from 'features/query-state/useRefresh';
import type {PaginationState, RefreshState} from 'types/list';
import {removeDuplicateCards} from 'utils/articles';
import {useUnblockedItems} from './useUnblockedItems';

export interface Feed {
  /** Differs for each combination of `FeedParams`. */
  key: string;
  kind: FeedParams['kind'];
  /** One unblocked article per cluster. */
  items: Article[];
  query: {
    /** The loaded cards before blocks apply. Undefined until the first page arrives. */
    data: Article[] | undefined;
    error?: unknown;
    isFetching: boolean;
    /** The time of the last response, in epoch milliseconds. */
    fetchedAt: number | undefined;
    /** Loads the first page again, and drops the later ones. */
    refetch: () => PromiseLike<{error?: unknown}>;
  };
  refresh: RefreshState;
  pagination: PaginationState;
}

export function useFeed({sort = 'top', kind, topicId}: FeedParams): Feed {
  const query = useListFeedPagesInfiniteQuery({sort, kind, topicId});
  const pages = query.currentData?.pages;
  const data = useMemo(
    () => pages && removeDuplicateCards(pages.flatMap(page => page.items)),
    [pages],
  );

  return {
    key: [sort, kind, topicId].join(':'),
    kind,
    items: useUnblockedItems(data),
    query: {
      data,
      error: query.error,
      isFetching: query.isFetching,
      fetchedAt: query.fulfilledTimeStamp,
      refetch: query.refetch,
    },
    refresh: useRefresh(query.refetch),
    pagination: getPaginationState(query),
  };
}
