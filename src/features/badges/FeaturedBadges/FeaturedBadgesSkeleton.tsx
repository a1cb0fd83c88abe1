import {View} from 'react-native';
import {SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {FEATURED_BADGE_COUNT} from '../badgeProgress';
import {BADGE_SIZE, styles} from './styles';

/** Render it inside `Skeleton`. */
export function FeaturedBadgesSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock width={72} height={18} />
      <View style={styles.row}>
        {Array.from({length: FEATURED_BADGE_COUNT}, (_, index) => (
          <View key={index} style={styles.badge}>
            <SkeletonBlock
              width={BADGE_SIZE}
              height={BADGE_SIZE}
              borderRadius={radii.full}
            />
            <SkeletonBlock width="75%" height={12} />
            <SkeletonBlock width="55%" height={12} />
          </View>
        ))}
      </View>
    </View>
  );
}
