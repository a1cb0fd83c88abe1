import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {MIN_PLAYER_HEIGHT} from '../VideoPlayer/styles';
import {styles} from './styles';

const CARD_COUNT = 3;

export function VideoCardsSkeleton() {
  return (
    <Skeleton>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <View key={index} style={[styles.card, styles.skeletonCard]}>
          <SkeletonBlock height={MIN_PLAYER_HEIGHT} borderRadius={radii.card} />
          <SkeletonBlock height={16} width="82%" />
          <SkeletonBlock height={12} width="36%" />
        </View>
      ))}
    </Skeleton>
  );
}
