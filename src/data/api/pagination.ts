import {removeDuplicates} from 'utils/collections';

/** The `infiniteQueryOptions` of every endpoint that returns `{items, nextCursor}`. */
export const cursorPagination = {
  initialPageParam: '',
  getNextPageParam: (lastPage: {nextCursor: string | null}) =>
    lastPage.nextCursor,
};

/** An item can move between pages while the user scrolls, so repeated ids are dropped. */
export function flattenPages<Item extends {id: string}>(
  pages: {items: Item[]}[] = [],
): Item[] {
  return removeDuplicates(
    pages.flatMap(page => page.items),
    item => item.id,
  );
}
