import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Article} from 'data/api/generated/client';
import {sortNewestFirst} from 'utils/articles';
import {removeDuplicates} from 'utils/collections';

const MAX_CACHED_ARTICLES = 200;

interface ArticleCacheState {
  /** The first page of the ranked feed, then the other loaded articles, newest first. */
  articles: Article[];
  rankedCount: number;
  /** When that page was received, in epoch milliseconds. */
  updatedAt: number | null;
}

const initialState: ArticleCacheState = {
  articles: [],
  rankedCount: 0,
  updatedAt: null,
};

function getArticleId(article: Article): string {
  return article.id;
}

/** Of two copies of an article, the earlier one in the arguments is kept. */
function mergeArticles(ranked: Article[], others: Article[]): Article[] {
  const sortedOthers = sortNewestFirst(removeDuplicates(others, getArticleId));
  return removeDuplicates([...ranked, ...sortedOthers], getArticleId).slice(
    0,
    MAX_CACHED_ARTICLES,
  );
}

/** What Home shows at launch and offline. Blocks apply when it is read, so that they can be undone. */
export const articleCacheSlice = createSlice({
  name: 'articleCache',
  initialState,
  reducers: {
    cacheRankedPage: (
      state,
      {payload}: PayloadAction<{articles: Article[]; updatedAt: number}>,
    ) => ({
      articles: mergeArticles(payload.articles, state.articles),
      rankedCount: payload.articles.length,
      updatedAt: payload.updatedAt,
    }),
    cacheArticles(state, {payload}: PayloadAction<Article[]>) {
      const articles = mergeArticles(
        state.articles.slice(0, state.rankedCount),
        [...payload, ...state.articles],
      );
      // An unchanged state is not written to storage.
      if (
        !shallowEqual(
          articles.map(getArticleId),
          state.articles.map(getArticleId),
        )
      ) {
        state.articles = articles;
      }
    },
    clearArticleCache: () => initialState,
  },
  selectors: {
    selectCachedArticles: state => state.articles,
    selectArticleCacheTime: state => state.updatedAt,
  },
});

export const {cacheRankedPage, cacheArticles, clearArticleCache} =
  articleCacheSlice.actions;
export const {selectCachedArticles, selectArticleCacheTime} =
  articleCacheSlice.selectors;
