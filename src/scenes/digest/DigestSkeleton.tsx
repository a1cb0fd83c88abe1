import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {MatchRowsSkeleton} from 'features/matches/MatchRows';
import {radii} from 'theme';
import {styles} from './styles';

export function DigestSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.header}>
        <SkeletonBlock height={252} borderRadius={radii.card} />
      </View>
      <View style={styles.sectionHeader}>
        <SkeletonBlock height={28} width="40%" />
      </View>
      <MatchRowsSkeleton count={4} />
    </Skeleton>
  );
}
