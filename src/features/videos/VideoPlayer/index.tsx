import {View} from 'react-native';
import type {ArticleCardProps} from 'features/articles/types';
import {ActivePlayer} from './ActivePlayer';
import {styles} from './styles';
import {usePlayback} from './usePlayback';
import {VideoPoster} from './VideoPoster';

/** A video's poster, which a tap replaces with its player. It sets its own height. */
export function VideoPlayer({item, artwork}: ArticleCardProps) {
  const {isActive, startPlayer, stopPlayer} = usePlayback(item.id);
  return (
    <View style={styles.frame}>
      <View style={styles.aspectRatioSpacer} />
      {isActive ? (
        <ActivePlayer item={item} onStop={stopPlayer} />
      ) : (
        <VideoPoster item={item} artwork={artwork} onPlay={startPlayer} />
      )}
    </View>
  );
}
