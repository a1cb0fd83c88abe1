import {View} from 'react-native';
import {SectionHeader} from 'components/SectionHeader';
import {Skeleton} from 'components/Skeleton';
import type {Article, Topic} from 'data/api/generated/client';
import {ArticleRows} from 'features/articles/ArticleRows';
import {ArticleRowSkeleton} from 'features/articles/ArticleRowSkeleton';
import {styles} from './styles';
import {useRelatedArticles} from './useRelatedArticles';

interface RelatedArticlesProps {
  article: Article;
  topics: Topic[];
}

export function RelatedArticles({article, topics}: RelatedArticlesProps) {
  const {title, items, isLoading} = useRelatedArticles(article, topics);

  if (isLoading) {
    return (
      <Skeleton>
        <ArticleRowSkeleton count={3} />
      </Skeleton>
    );
  }
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.relatedHeader}>
        <SectionHeader title={title} />
      </View>
      <ArticleRows items={items} />
    </>
  );
}
