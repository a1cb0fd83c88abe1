import moment from 'moment';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Gradient} from 'components/Gradient';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import type {MemberProfile} from 'data/api/generated/client';
import type {StoredMember} from 'data/redux/account/slice';
import {formatNumber, translate} from 'i18n';
import {styles} from './styles';

const STATISTIC_NAMES = ['reputation', 'postCount', 'commentCount'] as const;
/** A longer name does not fit a 360-point screen at headline size. */
const MAX_HEADLINE_NAME_LENGTH = 14;

interface StatisticProps {
  name: (typeof STATISTIC_NAMES)[number];
  value: number | undefined;
}

function Statistic({name, value}: StatisticProps) {
  const texts = {
    name: translate(`profile.statistics.${name}`),
    value:
      value === undefined
        ? translate('profile.statistics.unknown')
        : formatNumber(value),
  };
  return (
    <View
      accessible
      role="group"
      aria-label={translate('profile.statistics.label', texts)}
      style={styles.statistic}>
      <Text
        variant="title"
        color={name === 'reputation' ? 'highlight' : 'text'}
        isCompact>
        {texts.value}
      </Text>
      <Text variant="caption" color="mutedText" isCompact>
        {texts.name}
      </Text>
    </View>
  );
}

interface ProfileCardProps {
  member: MemberProfile | StoredMember;
  /** An icon button after the name. */
  action?: ReactNode;
}

export function ProfileCard({member, action}: ProfileCardProps) {
  const {displayName} = member;
  const isLongName = displayName.length > MAX_HEADLINE_NAME_LENGTH;
  return (
    <Card hasGlow style={styles.card}>
      <Gradient name="glow" direction="fromTopRight" />
      <View style={styles.identity}>
        <Avatar name={displayName} imageUrl={member.avatarUrl} size={64} />
        <View style={styles.texts}>
          <Text
            role="heading"
            variant={isLongName ? 'heading' : 'headline'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {displayName}
          </Text>
          <Text variant="caption" color="mutedText">
            {translate('profile.memberSince', {
              date: moment(member.createdAt).format(
                translate('profile.memberSinceFormat'),
              ),
            })}
          </Text>
          {member.role === 'moderator' && (
            <View style={styles.role}>
              <StatusBadge
                tone="info"
                icon="shield-check"
                label={translate('community.byline.moderator')}
              />
            </View>
          )}
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      <View style={styles.statistics}>
        {STATISTIC_NAMES.map(name => (
          <Statistic key={name} name={name} value={member[name]} />
        ))}
      </View>
    </Card>
  );
}
