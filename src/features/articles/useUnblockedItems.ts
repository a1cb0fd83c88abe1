import {useMemo} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {
  removeBlockedItems,
  selectBlocks,
  type BlockableItem,
} from 'data/redux/preferences/blocks';

/** Applies blocks on the phone, so that they take effect at once and offline. */
export function useUnblockedItems<Item extends BlockableItem>(
  items: readonly Item[] | undefined,
): Item[] {
  const blocks = useAppSelector(selectBlocks);
  return useMemo(
    () => removeBlockedItems(items ?? [], blocks),
    [blocks, items],
  );
}
