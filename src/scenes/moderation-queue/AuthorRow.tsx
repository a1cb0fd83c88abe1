import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useServerTime} from 'data/redux/device/useServerTime';
import {isSuspended} from 'features/members/suspension';
import {translate} from 'i18n';
import {formatTimeAgo} from 'utils/dates';
import {joinDetails} from 'utils/text';
import {styles} from './styles';
import type {ItemProps} from './types';

const AVATAR_SIZE = 36;
/** The avatar of a reported profile is itself under review. */
const REPORTED_AVATAR_SIZE = 72;

export function AuthorRow({item, listName, onOpenMemberActions}: ItemProps) {
  const navigation = useNavigation();
  const now = useServerTime();
  const {author} = item;
  const isProfile = item.targetType === 'profile';
  const timeField = listName === 'queue' ? 'reportedAt' : 'hiddenAt';
  const time = item[timeField];
  const timeLabel =
    time &&
    translate(`moderation.item.${timeField}`, {time: formatTimeAgo(time, now)});

  if (!author) {
    return (
      <Text variant="bodySmall" color="mutedText">
        {joinDetails([translate('community.byline.deletedUser'), timeLabel])}
      </Text>
    );
  }

  const name = author.displayName;
  const detail = joinDetails([
    timeLabel,
    isSuspended(author, now) && translate('moderation.item.suspended'),
  ]);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={name}
        accessibilityHint={detail}
        style={styles.author}
        onPress={() =>
          navigation.navigate('MemberProfile', {memberId: author.id})
        }>
        <Avatar
          name={name}
          imageUrl={author.avatarUrl}
          size={isProfile ? REPORTED_AVATAR_SIZE : AVATAR_SIZE}
        />
        <View style={styles.flexible}>
          <Text variant={isProfile ? 'heading' : 'label'}>{name}</Text>
          <Text variant="caption" color="mutedText">
            {detail}
          </Text>
        </View>
      </Touchable>
      {!isProfile && (
        <IconButton
          icon="dots-horizontal"
          size={22}
          color="mutedText"
          label={translate('profile.member.more', {name})}
          style={styles.moreButton}
          onPress={() => onOpenMemberActions(author)}
        />
      )}
    </View>
  );
}
