import {Card} from 'components/Card';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {styles} from './styles';

const CARD_COUNT = 3;

export function QueueSkeleton() {
  return (
    <Skeleton>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width="35%" height={14} />
          <SkeletonBlock width="55%" height={34} borderRadius={radii.full} />
          <SkeletonBlock height={84} borderRadius={radii.control} />
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock height={50} borderRadius={radii.control} />
        </Card>
      ))}
    </Skeleton>
  );
}
