export interface RefreshState {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export interface PaginationState {
  isLoadingMore: boolean;
  hasFailed: boolean;
  onLoadMore: () => void;
}
