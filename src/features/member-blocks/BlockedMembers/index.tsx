import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {AvatarRow} from 'components/AvatarRow';
import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {ROW_AVATAR_SIZE} from 'components/AvatarRow/styles';
import {Chip} from 'components/Chip';
import {SectionHeader} from 'components/SectionHeader';
import type {MemberSummary} from 'data/api/generated/client';
import {useMemberBlock} from 'features/posts/useMemberBlock';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {useBlockedMembers} from '../useBlockedMembers';
import {styles} from './styles';

function BlockedMemberRow({member}: {member: MemberSummary}) {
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

/** The Members group of the Blocked tab. It renders nothing if no member is blocked. */
export function BlockedMembers() {
  const {members, query} = useBlockedMembers();
  if (members?.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader
          variant="overline"
          title={translate('profile.blockedMembers')}
        />
      </View>
      {members ? (
        members.map(member => (
          <BlockedMemberRow key={member.id} member={member} />
        ))
      ) : (
        <QueryFallback
          query={query}
          skeleton={<AvatarRowsSkeleton rowCount={2} />}
        />
      )}
    </View>
  );
}
