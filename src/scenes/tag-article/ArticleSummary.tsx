import {View} from 'react-native';
import {Card} from 'components/Card';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import type {Article, Topic} from 'data/api/generated/client';
import {ArticlePicture} from 'features/articles/ArticlePicture';
import {styles} from './styles';

interface ArticleSummaryProps {
  article: Article;
  /** The topics that the article already has. */
  topics: Topic[];
}

export function ArticleSummary({article, topics}: ArticleSummaryProps) {
  return (
    <Card accessible style={styles.article}>
      <View style={styles.headline}>
        <ArticlePicture item={article} style={styles.thumbnail} />
        <View style={styles.headlineTexts}>
          <Text variant="subheading" numberOfLines={3}>
            {article.title}
          </Text>
          <Text variant="caption" color="mutedText">
            {article.source.name}
          </Text>
        </View>
      </View>
      {topics.length > 0 && (
        <View style={styles.assignedTopics}>
          {topics.map(topic => (
            <StatusBadge key={topic.id} icon="tag-check" label={topic.name} />
          ))}
        </View>
      )}
    </Card>
  );
}
