import {useState} from 'react';
import type {Article} from 'data/api/generated/client';

/** A refetch has new items if it adds a cluster among this many leading cards. */
const LEADING_CARD_COUNT = 10;

interface StableOrder {
  items: Article[];
  /** True if releasing the lock would put new clusters at the top. */
  hasNewItems: boolean;
}

/** A known article keeps its index and gets its new counts. Other articles are appended. */
function mergeItems(order: StableOrder, items: Article[]): StableOrder {
  const clusterIds = new Set(order.items.map(item => item.clusterId));
  const leadingItems = items.slice(0, LEADING_CARD_COUNT);
  const itemsById = new Map(
    [...order.items, ...items].map(item => [item.id, item]),
  );
  return {
    items: [...itemsById.values()],
    hasNewItems:
      order.hasNewItems ||
      leadingItems.some(item => !clusterIds.has(item.clusterId)),
  };
}

/** While `isLocked`, the list only grows at its end, so that a refetch moves no visible card. */
export function useStableOrder(
  items: Article[],
  isLocked: boolean,
): StableOrder {
  const unlockedOrder = {items, hasNewItems: false};
  const [state, setState] = useState({items, isLocked, order: unlockedOrder});

  if (state.items === items && state.isLocked === isLocked) {
    return state.order;
  }
  const order = isLocked ? mergeItems(state.order, items) : unlockedOrder;
  setState({items, isLocked, order});
  return order;
}
