import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Badge} from 'data/api/generated/client';
import {translate} from 'i18n';
import {BadgeIcon} from '../BadgeIcon';
import {
  describeBadge,
  formatBadgeProgress,
  selectFeaturedBadges,
} from '../badgeProgress';
import {BADGE_SIZE, styles} from './styles';

interface FeaturedBadgesProps {
  memberId: string;
  badges: Badge[];
}

export function FeaturedBadges({memberId, badges}: FeaturedBadgesProps) {
  const navigation = useNavigation();
  const openBadges = () => navigation.navigate('Badges', {memberId});

  return (
    <View style={styles.section}>
      <SectionHeader
        title={translate('profile.badges.title')}
        action={{
          label: translate('profile.badges.seeAll'),
          onPress: openBadges,
        }}
      />
      <View style={styles.row}>
        {selectFeaturedBadges(badges).map(badge => (
          <Touchable
            key={badge.id}
            aria-label={describeBadge(badge)}
            style={styles.badge}
            onPress={openBadges}>
            <BadgeIcon badge={badge} size={BADGE_SIZE} />
            <View>
              <Text variant="tabLabel" style={styles.text} isCompact>
                {badge.name}
              </Text>
              <Text
                variant="caption"
                color="mutedText"
                style={styles.text}
                isCompact>
                {badge.earnedAt
                  ? badge.description
                  : formatBadgeProgress(badge)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
