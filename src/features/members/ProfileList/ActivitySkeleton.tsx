import {View} from 'react-native';
import {Card} from 'components/Card';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {FeaturedBadgesSkeleton} from 'features/badges/FeaturedBadges/FeaturedBadgesSkeleton';
import {radii} from 'theme';
import {styles} from './styles';

const CARD_COUNT = 3;

/** `hasHeader` adds the profile card, badges and tabs above the posts or comments. */
export function ActivitySkeleton({hasHeader}: {hasHeader?: boolean}) {
  return (
    <Skeleton>
      {hasHeader && (
        <View style={styles.header}>
          <SkeletonBlock height={158} borderRadius={radii.card} />
          <FeaturedBadgesSkeleton />
          <SkeletonBlock height={46} borderRadius={radii.control} />
        </View>
      )}
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} style={[styles.card, styles.skeletonCard]}>
          <SkeletonBlock width={48} height={10} />
          <SkeletonBlock width="85%" height={16} />
          <SkeletonBlock width="50%" height={10} />
        </Card>
      ))}
    </Skeleton>
  );
}
