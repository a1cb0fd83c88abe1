import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {MenuRow} from 'components/MenuRow';
import {Sheet, type SheetProps} from 'components/Sheet';
import {Text} from 'components/Text';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectBlockedSourceIds} from 'data/redux/preferences/slice';
import {useSavedArticles} from 'features/saved-articles/useSavedArticles';
import {
  blockSource,
  unblockSource,
} from 'features/source-blocking/sourceActions';
import {translate} from 'i18n';
import {ArticlePicture} from '../ArticlePicture';
import {SourceByline} from '../SourceByline';
import type {ArticleCardProps} from '../types';
import {useShareLink} from '../useShareLink';
import {styles} from './styles';

export function ArticleActionsSheet({
  item,
  artwork,
  isVisible,
  onClose,
}: ArticleCardProps & Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const navigation = useNavigation();
  const {isSaved, toggleSaved} = useSavedArticles();
  const shareLink = useShareLink();
  const dispatch = useAppDispatch();
  const blockedSourceIds = useAppSelector(selectBlockedSourceIds);
  const isItemSaved = isSaved(item.id);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet
      label={translate('news.actions.title')}
      isVisible={isVisible}
      onClose={onClose}>
      <View style={styles.summary}>
        <ArticlePicture item={item} artwork={artwork} style={styles.picture} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {item.title}
          </Text>
          <SourceByline item={item} />
        </View>
      </View>
      <MenuRow
        icon="tag-outline"
        label={translate('news.actions.tag')}
        description={translate('news.actions.tagDescription')}
        onPress={() =>
          closeAndRun(() =>
            navigation.navigate('TagArticle', {articleId: item.id}),
          )
        }
      />
      <MenuRow
        icon={isItemSaved ? 'bookmark' : 'bookmark-outline'}
        label={translate(
          isItemSaved ? 'news.actions.unsave' : 'news.actions.save',
        )}
        onPress={() => closeAndRun(() => toggleSaved(item))}
      />
      <MenuRow
        icon="share-variant-outline"
        label={translate('news.actions.share')}
        onPress={() => closeAndRun(() => shareLink(item))}
      />
      {blockedSourceIds.includes(item.sourceId) ? (
        <MenuRow
          icon="eye-outline"
          label={translate('news.actions.unblock')}
          onPress={() =>
            closeAndRun(() => dispatch(unblockSource(item.source)))
          }
        />
      ) : (
        <MenuRow
          isDestructive
          icon="cancel"
          label={translate('news.actions.block')}
          description={translate('news.actions.blockDescription', {
            source: item.source.name,
          })}
          onPress={() => closeAndRun(() => dispatch(blockSource(item.source)))}
        />
      )}
    </Sheet>
  );
}
