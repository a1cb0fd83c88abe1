import {View} from 'react-native';
import {Card} from 'components/Card';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {BADGE_SIZE, styles} from './styles';

const ROW_COUNT = 6;

export function BadgesSkeleton() {
  return (
    <Skeleton style={[styles.content, styles.skeleton]}>
      <SkeletonBlock height={98} borderRadius={radii.card} />
      <SkeletonBlock width={64} height={12} />
      <Card style={styles.card}>
        {Array.from({length: ROW_COUNT}, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock
              width={BADGE_SIZE}
              height={BADGE_SIZE}
              borderRadius={radii.full}
            />
            <SkeletonBlock width="55%" height={16} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
