import {View} from 'react-native';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {ModeratedMember} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {selectTimeFormat} from 'data/redux/settings/localeSelectors';
import {translate} from 'i18n';
import {formatSuspensionEnd, isSuspended} from '../suspension';
import {styles} from './styles';

/** Renders nothing unless `member` is suspended now. */
export function SuspensionNotice({member}: {member: ModeratedMember}) {
  const now = useServerTime();
  const timeFormat = useAppSelector(selectTimeFormat);
  if (!isSuspended(member, now)) {
    return null;
  }
  return (
    <Card accessible style={styles.card}>
      <Icon name="pause-circle-outline" color="info" />
      <View style={styles.texts}>
        <Text variant="label" color="info">
          {translate('profile.suspension.title', {
            date: formatSuspensionEnd(member.suspendedUntil, timeFormat),
          })}
        </Text>
        <Text variant="caption" color="bodyText">
          {translate('profile.suspension.message')}
        </Text>
      </View>
    </Card>
  );
}
