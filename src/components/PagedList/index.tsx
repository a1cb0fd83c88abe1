import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {Ref} from 'react';
import {RefreshControl} from 'components/RefreshControl';
import type {PaginationState, RefreshState} from 'types/list';
import {PaginationFooter} from './PaginationFooter';

// FlashList would otherwise keep the old first row in view and leave newer rows hidden above it.
const VISIBLE_CONTENT_POSITION = {disabled: true};

interface PagedListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  refresh?: RefreshState;
  pagination?: PaginationState;
}

/** The app's vertical list, with pull to refresh and endless scroll. */
export function PagedList<Item>({
  refresh,
  pagination,
  ...props
}: PagedListProps<Item>) {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
          />
        )
      }
      onEndReached={pagination?.onLoadMore}
      onEndReachedThreshold={1.5}
      ListFooterComponent={pagination && <PaginationFooter {...pagination} />}
      {...props}
    />
  );
}
