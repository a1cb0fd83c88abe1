import {View} from 'react-native';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {SourceLogo} from 'components/SourceLogo';
import {Text} from 'components/Text';
import {useServerTime} from 'data/redux/device/useServerTime';
import {ArticleTouchable} from 'features/articles/ArticleTouchable';
import {useArticleActions} from 'features/articles/useArticleActions';
import {VideoBadge} from 'features/articles/VideoBadge';
import {translate} from 'i18n';
import {formatTimeAgo} from 'utils/dates';
import type {SourceGroup} from './buildCoverage';
import {styles} from './styles';

export function SourceGroupCard({group}: {group: SourceGroup}) {
  const openArticleActions = useArticleActions();
  const now = useServerTime();
  const {source} = group.newestArticle;

  return (
    <Card role="group" aria-label={source.name} style={styles.group}>
      <View style={styles.source}>
        <SourceLogo source={source} size={24} />
        <Text role="heading" variant="label" style={styles.text}>
          {source.name}
        </Text>
        <IconButton
          icon="dots-horizontal"
          size={20}
          color="mutedText"
          label={translate('news.coverage.sourceOptions', {
            source: source.name,
          })}
          onPress={() => openArticleActions(group.newestArticle)}
        />
      </View>
      {group.articles.map((article, index) => (
        <View key={article.id} role="article">
          <ArticleTouchable
            item={article}
            style={[styles.article, index > 0 && styles.olderArticle]}>
            <Text variant="subheading">{article.title}</Text>
            <View style={styles.summary}>
              <VideoBadge item={article} />
              <Text variant="caption" color="mutedText">
                {formatTimeAgo(article.publishedAt, now)}
              </Text>
            </View>
          </ArticleTouchable>
        </View>
      ))}
    </Card>
  );
}
