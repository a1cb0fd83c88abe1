import {useMemo, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {removeDuplicateCards} from 'utils/articles';
import type {Feed} from '../useFeed';
import {useUnblockedItems} from '../useUnblockedItems';
import {useStableOrder} from './useStableOrder';

/** Past this scroll offset the user is reading the cards. */
const ORDER_LOCK_OFFSET = 200;

/** Locks the order of `feed` while its list is scrolled. */
export function useFeedOrder(feed: Feed) {
  const [lockedKey, setLockedKey] = useState<string | null>(null);
  const isLocked = lockedKey === feed.key;
  if (lockedKey !== null && !isLocked) {
    setLockedKey(null);
  }

  const order = useStableOrder(feed.items, isLocked);
  // A locked order can hold a blocked article and the one that replaces it in its cluster.
  const unblockedItems = useUnblockedItems(order.items);
  const items = useMemo(
    () => removeDuplicateCards(unblockedItems),
    [unblockedItems],
  );

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const isScrolled = event.nativeEvent.contentOffset.y > ORDER_LOCK_OFFSET;
    setLockedKey(isScrolled ? feed.key : null);
  }

  return {
    items,
    hasNewItems: order.hasNewItems,
    handleScroll,
    unlockOrder: () => setLockedKey(null),
  };
}
