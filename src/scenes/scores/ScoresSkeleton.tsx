import {View} from 'react-native';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {MatchRowSkeleton} from 'features/matches/MatchRowSkeleton';
import {styles, THUMBNAIL} from './styles';

const ROW_COUNTS = [3, 2];

export function ScoresSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {ROW_COUNTS.map(rowCount => (
        <Card key={rowCount}>
          <View style={styles.header}>
            <SkeletonBlock {...THUMBNAIL} />
            <View style={styles.skeletonTexts}>
              <SkeletonBlock width="50%" height={14} />
              <SkeletonBlock width="70%" height={10} />
            </View>
          </View>
          {Array.from({length: rowCount}, (_, index) => (
            <View key={index}>
              <Divider />
              <MatchRowSkeleton />
            </View>
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}
