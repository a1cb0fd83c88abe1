import {IconButton} from 'components/IconButton';
import type {Article} from 'data/api/generated/client';
import {useArticleActions} from 'features/articles/useArticleActions';
import {useShareLink} from 'features/articles/useShareLink';
import {useSavedArticles} from 'features/saved-articles/useSavedArticles';
import {translate} from 'i18n';

export function HeaderActions({article}: {article: Article}) {
  const {isSaved, toggleSaved} = useSavedArticles();
  const shareLink = useShareLink();
  const openArticleActions = useArticleActions();
  const isArticleSaved = isSaved(article.id);

  return (
    <>
      <IconButton
        icon={isArticleSaved ? 'bookmark' : 'bookmark-outline'}
        color={isArticleSaved ? 'highlight' : 'text'}
        label={translate(
          isArticleSaved ? 'news.actions.unsave' : 'news.actions.save',
        )}
        onPress={() => toggleSaved(article)}
      />
      <IconButton
        icon="share-variant-outline"
        label={translate('news.actions.share')}
        onPress={() => shareLink(article)}
      />
      <IconButton
        icon="dots-horizontal"
        label={translate('news.actions.open')}
        onPress={() => openArticleActions(article)}
      />
    </>
  );
}
