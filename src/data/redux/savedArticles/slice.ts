import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Article} from 'data/api/generated/client';

/** Keeps the stored value far below the 2 MB that Android reads from one AsyncStorage row. */
export const MAX_SAVED_ARTICLES = 500;

interface SavedArticlesState {
  /** Whole articles, most recently saved first, so that they open offline and after pruning. */
  articles: Article[];
}

const initialState: SavedArticlesState = {articles: []};

/** Saved articles belong to the phone, not to a member. */
export const savedArticlesSlice = createSlice({
  name: 'savedArticles',
  initialState,
  reducers: {
    saveArticle(state, {payload}: PayloadAction<Article>) {
      if (!state.articles.some(article => article.id === payload.id)) {
        state.articles.unshift(payload);
      }
    },
    removeSavedArticle(state, {payload: articleId}: PayloadAction<string>) {
      state.articles = state.articles.filter(({id}) => id !== articleId);
    },
  },
  selectors: {
    selectSavedArticles: state => state.articles,
  },
});

export const {saveArticle, removeSavedArticle} = savedArticlesSlice.actions;
export const {selectSavedArticles} = savedArticlesSlice.selectors;
