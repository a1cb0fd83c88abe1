import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Article} from 'data/api/generated/client';
import {ArticlePicture} from 'features/articles/ArticlePicture';
import {useArticleNavigation} from 'features/articles/useArticleNavigation';
import {translate} from 'i18n';
import {joinDetails} from 'utils/text';
import {styles} from './styles';

interface LinkedArticleProps {
  articleId: string;
  /** Missing while it loads, and after it failed to load. */
  article?: Article;
  trailing?: ReactNode;
}

export function LinkedArticle({
  articleId,
  article,
  trailing,
}: LinkedArticleProps) {
  const {openArticle} = useArticleNavigation();
  const label = translate('community.post.linkedArticle');

  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={joinDetails([label, article?.title])}
        style={styles.link}
        onPress={() => openArticle(articleId)}>
        {article && <ArticlePicture item={article} style={styles.picture} />}
        <View style={styles.texts}>
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {article?.source.name ?? label}
          </Text>
          {article && (
            <Text variant="label" numberOfLines={2}>
              {article.title}
            </Text>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
