import {View} from 'react-native';
import {SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {AVATAR_SIZE} from '../AuthorByline/styles';
import {styles} from './styles';

/** The blocks of a byline and two lines of text, for use inside a `Skeleton`. */
export function CommentSkeleton() {
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <SkeletonBlock
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          borderRadius={radii.full}
        />
        <SkeletonBlock width="40%" height={14} />
      </View>
      <SkeletonBlock height={16} />
      <SkeletonBlock width="65%" height={16} />
    </View>
  );
}

export function PostSkeleton() {
  return (
    <View style={styles.column}>
      <CommentSkeleton />
      <SkeletonBlock height={120} borderRadius={radii.control} />
      <View style={styles.row}>
        <SkeletonBlock width={72} height={36} borderRadius={radii.full} />
        <SkeletonBlock width={72} height={36} borderRadius={radii.full} />
      </View>
    </View>
  );
}
