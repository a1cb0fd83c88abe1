import {ScrollView, View} from 'react-native';
import {Card} from 'components/Card';
import {ProgressBar} from 'components/ProgressBar';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import type {Badge, MemberSummary} from 'data/api/generated/client';
import {groupBadges} from 'features/badges/badgeProgress';
import {formatNumber, translate} from 'i18n';
import {BadgeRow} from './BadgeRow';
import {PointRules} from './PointRules';
import {styles} from './styles';

function BadgeGroup({title, badges}: {title: string; badges: Badge[]}) {
  return badges.length === 0 ? null : (
    <View>
      <SectionHeader variant="overline" title={title} />
      <Card style={styles.card}>
        {badges.map(badge => (
          <BadgeRow key={badge.id} badge={badge} />
        ))}
      </Card>
    </View>
  );
}

interface BadgesContentProps {
  member: MemberSummary;
  badges: Badge[];
}

export function BadgesContent({member, badges}: BadgesContentProps) {
  const {earned, inProgress} = groupBadges(badges);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card accessible style={styles.summary}>
        <Text variant="headline" color="highlight">
          {translate('profile.badges.summary', {
            earnedCount: earned.length,
            totalCount: badges.length,
          })}
        </Text>
        <Text variant="bodySmall" color="bodyText">
          {translate('profile.badges.owner', {
            name: member.displayName,
            reputation: formatNumber(member.reputation),
          })}
        </Text>
        <ProgressBar ratio={earned.length / badges.length} />
      </Card>
      <BadgeGroup title={translate('profile.badges.earned')} badges={earned} />
      <BadgeGroup
        title={translate('profile.badges.inProgress')}
        badges={inProgress}
      />
      <PointRules />
    </ScrollView>
  );
}
