import {createSelector} from '@reduxjs/toolkit';
import type {Article} from 'data/api/generated/client';
import {selectBlockedSourceIds, selectBlockedTopicIds} from './slice';

export type BlockableItem = Pick<Article, 'sourceId' | 'topicIds'>;

interface Blocks {
  sourceIds: ReadonlySet<string>;
  topicIds: ReadonlySet<string>;
}

export const selectBlocks = createSelector(
  [selectBlockedSourceIds, selectBlockedTopicIds],
  (sourceIds, topicIds): Blocks => ({
    sourceIds: new Set(sourceIds),
    topicIds: new Set(topicIds),
  }),
);

export function removeBlockedItems<Item extends BlockableItem>(
  items: readonly Item[],
  blocks: Blocks,
): Item[] {
  return items.filter(
    item =>
      !blocks.sourceIds.has(item.sourceId) &&
      !item.topicIds.some(topicId => blocks.topicIds.has(topicId)),
  );
}
