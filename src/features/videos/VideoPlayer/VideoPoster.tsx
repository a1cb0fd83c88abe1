import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {ArticlePicture} from 'features/articles/ArticlePicture';
import {ArticleTouchable} from 'features/articles/ArticleTouchable';
import {formatDuration} from 'features/articles/labels';
import type {ArticleCardProps} from 'features/articles/types';
import {translate} from 'i18n';
import {styles} from './styles';

export function VideoPoster({
  onPlay,
  ...card
}: ArticleCardProps & {onPlay: () => void}) {
  const {title, durationSec} = card.item;
  return (
    <ArticleTouchable
      {...card}
      aria-label={translate('videos.play', {title})}
      style={StyleSheet.absoluteFill}
      onPress={onPlay}>
      <ArticlePicture {...card} style={styles.centeredFill}>
        <View style={styles.circle}>
          <Icon name="play" size={34} />
        </View>
        {durationSec ? (
          <View style={styles.duration}>
            <Text variant="captionBold" isCompact>
              {formatDuration(durationSec)}
            </Text>
          </View>
        ) : null}
      </ArticlePicture>
    </ArticleTouchable>
  );
}
