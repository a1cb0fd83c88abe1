import {createSelector} from '@reduxjs/toolkit';
import type {Article, Match} from 'data/api/generated/client';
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

function hasBlockedTopic(topicIds: string[], blocks: Blocks): boolean {
  return topicIds.some(topicId => blocks.topicIds.has(topicId));
}

export function removeBlockedItems<Item extends BlockableItem>(
  items: readonly Item[],
  blocks: Blocks,
): Item[] {
  return items.filter(
    item =>
      !blocks.sourceIds.has(item.sourceId) &&
      !hasBlockedTopic(item.topicIds, blocks),
  );
}

export function removeBlockedMatches(
  matches: readonly Match[],
  blocks: Blocks,
): Match[] {
  return matches.filter(match => !hasBlockedTopic(match.topicIds, blocks));
}
