import {isAnyOf} from '@reduxjs/toolkit';
import {feedApi} from 'data/api/feedApi';
import type {Article} from 'data/api/generated/client';
import {selectIsForeground} from '../device/slice';
import type {StartListening} from '../types';
import {selectLoadedArticles} from './selectors';
import {cacheArticles, cacheRankedPage, clearArticleCache} from './slice';

export const CACHE_WRITE_DELAY_MS = 20_000;

const {listFeedPages, getCluster, getDigest} = feedApi.endpoints;

/** Caches Home's first page at once, and every other response in batches, to limit writes. */
export function addArticleCacheListeners(startListening: StartListening): void {
  startListening({
    matcher: listFeedPages.matchFulfilled,
    effect: ({meta, payload}, {dispatch}) => {
      const {sort, kind, topicId} = meta.arg.originalArgs;
      const isNextPage = 'direction' in meta.arg && Boolean(meta.arg.direction);
      if (sort === 'top' && !kind && !topicId && !isNextPage) {
        const articles = payload.pages[0]?.items ?? [];
        dispatch(cacheRankedPage({articles, updatedAt: Date.now()}));
      }
    },
  });

  // Collected at each response, because a refetch can drop a page before the write.
  let batch: Article[] | null = null;

  startListening({
    matcher: isAnyOf(
      listFeedPages.matchFulfilled,
      getCluster.matchFulfilled,
      getDigest.matchFulfilled,
    ),
    effect: async (_action, listener) => {
      const isWriteScheduled = batch !== null;
      batch = [...selectLoadedArticles(listener.getState()), ...(batch ?? [])];
      if (isWriteScheduled) {
        return;
      }
      // The system can end a background app without notice, so leaving the app ends the delay.
      const interruption = await listener.take(
        (action, state) =>
          clearArticleCache.match(action) || !selectIsForeground(state),
        CACHE_WRITE_DELAY_MS,
      );
      if (!clearArticleCache.match(interruption?.[0])) {
        listener.dispatch(cacheArticles(batch));
      }
      batch = null;
    },
  });
}
