import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {MatchRowsSkeleton} from 'features/matches/MatchRows';
import {styles} from './styles';

const GROUP_ROW_COUNTS = [1, 3];

export function MatchesSkeleton() {
  return (
    <Skeleton>
      {GROUP_ROW_COUNTS.map(rowCount => (
        <View key={rowCount}>
          <View style={styles.titleSkeleton}>
            <SkeletonBlock height={18} width="36%" />
          </View>
          <MatchRowsSkeleton count={rowCount} />
        </View>
      ))}
    </Skeleton>
  );
}
