import {View} from 'react-native';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import type {Badge} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {BadgeIcon} from 'features/badges/BadgeIcon';
import {
  describeBadge,
  formatBadgeProgress,
  getProgressRatio,
} from 'features/badges/badgeProgress';
import {formatTimeAgo} from 'utils/dates';
import {BADGE_SIZE, styles} from './styles';

export function BadgeRow({badge}: {badge: Badge}) {
  const now = useServerTime();
  const {earnedAt} = badge;
  return (
    <View
      accessible
      role="group"
      aria-label={describeBadge(badge)}
      style={styles.row}>
      <BadgeIcon badge={badge} size={BADGE_SIZE} />
      <View style={styles.flexible}>
        <View style={styles.row}>
          <View style={styles.flexible}>
            <Text variant="subheading">{badge.name}</Text>
            <Text variant="bodySmall" color="mutedText">
              {badge.description}
            </Text>
          </View>
          <Text
            variant="captionBold"
            color={earnedAt ? 'highlight' : 'bodyText'}
            isCompact>
            {earnedAt
              ? formatTimeAgo(earnedAt, now)
              : formatBadgeProgress(badge)}
          </Text>
        </View>
        {!earnedAt && <ProgressBar ratio={getProgressRatio(badge)} />}
      </View>
    </View>
  );
}
