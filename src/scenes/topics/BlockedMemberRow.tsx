import {useNavigation} from '@react-navigation/native';
import {Avatar} from 'components/Avatar';
import {AvatarRow} from 'components/AvatarRow';
import {ROW_AVATAR_SIZE} from 'components/AvatarRow/styles';
import {Chip} from 'components/Chip';
import type {MemberSummary} from 'data/api/generated/client';
import {useMemberBlock} from 'features/posts/useMemberBlock';
import {translate} from 'i18n';

export function BlockedMemberRow({member}: {member: MemberSummary}) {
  const navigation = useNavigation();
  const {unblockMember} = useMemberBlock();
  const name = member.displayName;
  return (
    <AvatarRow
      avatar={
        <Avatar
          name={name}
          imageUrl={member.avatarUrl}
          size={ROW_AVATAR_SIZE}
        />
      }
      title={name}
      trailing={
        <Chip
          label={translate('topics.unblock')}
          aria-label={translate('topics.actionLabels.unblock', {name})}
          onPress={() => unblockMember(member)}
        />
      }
      onPress={() =>
        navigation.navigate('MemberProfile', {memberId: member.id})
      }
    />
  );
}
