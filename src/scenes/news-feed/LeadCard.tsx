import {memo} from 'react';
import {Card} from 'components/Card';
import {Gradient} from 'components/Gradient';
import {Text} from 'components/Text';
import {ArticleFooter} from 'features/articles/ArticleFooter';
import {ArticlePicture} from 'features/articles/ArticlePicture';
import {ArticleTouchable} from 'features/articles/ArticleTouchable';
import type {ArticleCardProps} from 'features/articles/types';
import {VideoBadge} from 'features/articles/VideoBadge';
import {styles} from './styles';

export const LeadCard = memo(function LeadCardContent(card: ArticleCardProps) {
  return (
    <Card role="article" style={styles.leadCard}>
      <ArticleTouchable {...card} style={styles.leadContent}>
        <ArticlePicture {...card} style={styles.leadPicture}>
          <Gradient name="cardScrim" direction="vertical" />
        </ArticlePicture>
        <VideoBadge item={card.item} style={styles.leadVideoBadge} />
        <Text variant="headline" numberOfLines={4}>
          {card.item.title}
        </Text>
      </ArticleTouchable>
      <ArticleFooter {...card} style={styles.leadFooter} />
    </Card>
  );
});
