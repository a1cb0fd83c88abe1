import {Touchable, type TouchableProps} from 'components/Touchable';
import {translate} from 'i18n';
import type {ArticleCardProps} from '../types';
import {useArticleActions} from '../useArticleActions';
import {useArticleNavigation} from '../useArticleNavigation';

/** Opens Article on a tap, and the actions sheet on a long press or its accessibility action. */
export function ArticleTouchable({
  item,
  artwork,
  ...props
}: ArticleCardProps & TouchableProps) {
  const {openArticle} = useArticleNavigation();
  const openArticleActions = useArticleActions();
  const openActions = () => openArticleActions(item, artwork);

  return (
    <Touchable
      aria-label={
        item.kind === 'video'
          ? translate('news.videoLabel', {title: item.title})
          : item.title
      }
      accessibilityActions={[
        {name: 'longpress', label: translate('news.actions.open')},
      ]}
      onAccessibilityAction={openActions}
      onLongPress={openActions}
      onPress={() => openArticle(item.id)}
      {...props}
    />
  );
}
