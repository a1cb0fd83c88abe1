import {createSelector} from '@reduxjs/toolkit';
import type {Article} from 'data/api/generated/client';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {removeBlockedItems, selectBlocks} from 'data/redux/preferences/blocks';
import {
  MAX_SAVED_ARTICLES,
  removeSavedArticle,
  saveArticle,
  selectSavedArticles,
} from 'data/redux/savedArticles/slice';
import {translate} from 'i18n';
import {showToast, showUndoToast} from 'utils/toast';

const selectUnblockedSavedArticles = createSelector(
  [selectSavedArticles, selectBlocks],
  removeBlockedItems<Article>,
);

interface SavedArticles {
  /** Most recently saved first. A blocked article is hidden, and returns when it is unblocked. */
  items: Article[];
  isSaved: (articleId: string) => boolean;
  toggleSaved: (article: Article) => void;
}

export function useSavedArticles(): SavedArticles {
  const dispatch = useAppDispatch();
  const savedArticles = useAppSelector(selectSavedArticles);
  const items = useAppSelector(selectUnblockedSavedArticles);

  function isSaved(articleId: string): boolean {
    return savedArticles.some(({id}) => id === articleId);
  }

  function toggleSaved(article: Article): void {
    if (isSaved(article.id)) {
      dispatch(removeSavedArticle(article.id));
      showUndoToast(translate('news.saved.removed'), () =>
        dispatch(saveArticle(article)),
      );
    } else if (savedArticles.length >= MAX_SAVED_ARTICLES) {
      showToast(translate('news.saved.limit', {count: MAX_SAVED_ARTICLES}));
    } else {
      dispatch(saveArticle(article));
      showToast(translate('news.saved.added'));
    }
  }

  return {items, isSaved, toggleSaved};
}
