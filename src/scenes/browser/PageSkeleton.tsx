import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {styles} from './styles';

/** Covers the web view, which is white until its page is drawn. */
export function PageSkeleton() {
  return (
    <View style={styles.overlay}>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={28} />
        <SkeletonBlock height={28} width="65%" />
        <SkeletonBlock height={200} />
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} width="92%" />
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} width="45%" />
      </Skeleton>
    </View>
  );
}
