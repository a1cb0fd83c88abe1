import {useCallback, useState, type PropsWithChildren} from 'react';
import type {ArticleCardProps} from '../types';
import {
  ArticleActionsContext,
  type OpenArticleActions,
} from '../useArticleActions';
import {ArticleActionsSheet} from './ArticleActionsSheet';

/** Holds the one actions sheet that every article and video card opens. */
export function ArticleActionsProvider({children}: PropsWithChildren) {
  // The card outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [card, setCard] = useState<ArticleCardProps>();
  const [isVisible, setVisible] = useState(false);

  const openArticleActions = useCallback<OpenArticleActions>(
    (item, artwork) => {
      setCard({item, artwork});
      setVisible(true);
    },
    [],
  );

  return (
    <ArticleActionsContext value={openArticleActions}>
      {children}
      {card && (
        <ArticleActionsSheet
          {...card}
          isVisible={isVisible}
          onClose={() => setVisible(false)}
        />
      )}
    </ArticleActionsContext>
  );
}
