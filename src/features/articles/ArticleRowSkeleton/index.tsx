import {View} from 'react-native';
import {SkeletonBlock} from 'components/Skeleton';
import {styles as rowStyles, THUMBNAIL} from '../ArticleRow/styles';
import {styles} from './styles';

/** Blocks in the shape of `count` article rows. Place it inside a `Skeleton`. */
export function ArticleRowSkeleton({count = 1}: {count?: number}) {
  return Array.from({length: count}, (_, index) => (
    <View key={index} style={[rowStyles.row, styles.row]}>
      <View style={styles.texts}>
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} width="72%" />
        <View style={styles.byline}>
          <SkeletonBlock height={12} width="40%" />
        </View>
      </View>
      <SkeletonBlock {...THUMBNAIL} />
    </View>
  ));
}
