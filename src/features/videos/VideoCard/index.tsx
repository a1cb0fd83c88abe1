import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {ArticleFooter} from 'features/articles/ArticleFooter';
import {ArticleTouchable} from 'features/articles/ArticleTouchable';
import type {ArticleCardProps} from 'features/articles/types';
import {VideoPlayer} from '../VideoPlayer';
import {styles} from './styles';

/** The picture plays inline and the title opens Article. It includes the screen margin. */
export const VideoCard = memo(function VideoCardContent(
  card: ArticleCardProps,
) {
  return (
    <View role="article" style={styles.card}>
      <VideoPlayer {...card} />
      <ArticleTouchable {...card} style={styles.caption}>
        <Text variant="subheading" numberOfLines={3}>
          {card.item.title}
        </Text>
      </ArticleTouchable>
      <ArticleFooter {...card} />
    </View>
  );
});

/** The `renderCard` of a `FeedList` of videos. */
export function renderVideoCard(card: ArticleCardProps): ReactElement {
  return <VideoCard {...card} />;
}
