import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {styles} from './styles';

export function ArticleSkeleton() {
  return (
    <Skeleton style={styles.body}>
      <View style={styles.media} />
      <SkeletonBlock height={20} width="48%" />
      <SkeletonBlock height={26} />
      <SkeletonBlock height={26} width="70%" />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} width="55%" />
      <SkeletonBlock height={50} borderRadius={radii.control} />
      <SkeletonBlock height={114} borderRadius={radii.card} />
    </Skeleton>
  );
}
