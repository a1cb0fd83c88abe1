import {createContext, useContext} from 'react';
import type {ImageAsset} from 'assets';
import type {Article} from 'data/api/generated/client';

/** `artwork` is the fallback picture of the card that opens the sheet. */
export type OpenArticleActions = (item: Article, artwork?: ImageAsset) => void;

export const ArticleActionsContext = createContext<OpenArticleActions | null>(
  null,
);

/** Returns a stable function that opens the sheet with Tag, Save, Share and Block source. */
export function useArticleActions(): OpenArticleActions {
  const openArticleActions = useContext(ArticleActionsContext);
  if (!openArticleActions) {
    throw new Error('useArticleActions requires an ArticleActionsProvider');
  }
  return openArticleActions;
}
