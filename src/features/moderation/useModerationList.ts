import {useMemo} from 'react';
import {
  useListModerationPagesInfiniteQuery,
  type ModerationListName,
} from 'data/api/moderationApi';
import {removeDuplicates} from 'utils/collections';

/** For moderators only. `items` is undefined until the first page has loaded. */
export function useModerationList(listName: ModerationListName) {
  const query = useListModerationPagesInfiniteQuery(listName, {
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
  });
  const pages = query.currentData?.pages;
  const items = useMemo(
    () =>
      pages &&
      removeDuplicates(
        pages.flatMap(page => page.items),
        item => item.targetId,
      ),
    [pages],
  );
  return {items, query};
}
