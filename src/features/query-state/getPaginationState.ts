import type {PaginationState} from 'types/list';

interface InfiniteQuery {
  hasNextPage: boolean;
  isError: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Adapts an RTK Query infinite query to `PagedList`. */
export function getPaginationState(query: InfiniteQuery): PaginationState {
  return {
    isLoadingMore: query.isFetchingNextPage,
    hasFailed: query.hasNextPage && query.isError && !query.isFetching,
    onLoadMore: () => {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
