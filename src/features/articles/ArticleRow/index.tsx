import {memo} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {ArticleFooter} from '../ArticleFooter';
import {ArticlePicture} from '../ArticlePicture';
import {ArticleTouchable} from '../ArticleTouchable';
import type {ArticleCardProps} from '../types';
import {VideoBadge} from '../VideoBadge';
import {styles} from './styles';

/** An article or video in a list. It includes the screen margin and the divider below it. */
export const ArticleRow = memo(function ArticleRowContent(
  card: ArticleCardProps,
) {
  return (
    <View role="article" style={styles.row}>
      <ArticleTouchable {...card} style={styles.content}>
        <Text variant="subheading" numberOfLines={4} style={styles.title}>
          {card.item.title}
        </Text>
        <ArticlePicture {...card} style={styles.thumbnail}>
          <VideoBadge item={card.item} style={styles.videoBadge} />
        </ArticlePicture>
      </ArticleTouchable>
      <ArticleFooter {...card} />
    </View>
  );
});
