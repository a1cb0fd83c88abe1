import {useNavigation} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {Button} from 'components/Button';
import {SourceLogo} from 'components/SourceLogo';
import {Text} from 'components/Text';
import type {Article, Topic} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {ArticlePicture} from 'features/articles/ArticlePicture';
import {ArticleTags} from 'features/tags/ArticleTags';
import {TopicChip} from 'features/topics/TopicChip';
import {VideoPlayer} from 'features/videos/VideoPlayer';
import {translate} from 'i18n';
import {formatTimeAgo} from 'utils/dates';
import {ArticleLinks} from './ArticleLinks';
import {RelatedArticles} from './RelatedArticles';
import {styles} from './styles';

interface ArticleContentProps {
  article: Article;
  topics: Topic[];
}

export function ArticleContent({article, topics}: ArticleContentProps) {
  const navigation = useNavigation();
  const now = useServerTime();
  const {source, url} = article;
  const isVideo = article.kind === 'video';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.body}>
        {isVideo ? (
          <VideoPlayer item={article} />
        ) : (
          <ArticlePicture item={article} style={styles.media} />
        )}
        <View style={styles.byline}>
          <SourceLogo source={source} size={24} />
          <Text variant="label" style={styles.sourceName}>
            {source.name}
          </Text>
          <Text variant="bodySmall" color="mutedText">
            · {formatTimeAgo(article.publishedAt, now)}
          </Text>
        </View>
        <Text role="heading" variant="title" selectable>
          {article.title}
        </Text>
        {article.excerpt ? (
          <Text color="bodyText" selectable>
            {article.excerpt}
          </Text>
        ) : null}
        <Button
          variant={isVideo ? 'secondary' : 'primary'}
          label={translate(
            isVideo ? 'news.article.watch' : 'news.article.read',
            {source: source.name},
          )}
          style={styles.readButton}
          onPress={() =>
            navigation.navigate('Browser', {url, title: source.name})
          }
        />
        <ArticleLinks article={article} />
        {topics.length > 0 && (
          <View style={styles.topics}>
            {topics.map(topic => (
              <TopicChip key={topic.id} topic={topic} />
            ))}
          </View>
        )}
        <ArticleTags articleId={article.id} />
      </View>
      <RelatedArticles article={article} topics={topics} />
    </ScrollView>
  );
}
