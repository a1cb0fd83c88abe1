import {MenuRow} from 'components/MenuRow';
import type {ModeratedMember} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {isSuspended} from 'features/members/suspension';
import {translate} from 'i18n';
import type {MemberSheetName} from './types';

interface ModeratorRowsProps {
  member: ModeratedMember;
  isPending: boolean;
  onOpenSheet: (name: MemberSheetName) => void;
  onLiftSuspension: () => void;
}

export function ModeratorRows({
  member,
  isPending,
  onOpenSheet,
  onLiftSuspension,
}: ModeratorRowsProps) {
  const now = useServerTime();
  const hasSuspension = isSuspended(member, now);
  return (
    <>
      <MenuRow
        icon="account-edit-outline"
        label={translate('moderation.member.resetName.label')}
        description={translate('moderation.member.resetName.description')}
        onPress={() => onOpenSheet('resetName')}
      />
      {member.avatarUrl !== null && (
        <MenuRow
          icon="image-off-outline"
          label={translate('moderation.member.resetAvatar.label')}
          description={translate('moderation.member.resetAvatar.description')}
          onPress={() => onOpenSheet('resetAvatar')}
        />
      )}
      {hasSuspension && (
        <MenuRow
          icon="play-circle-outline"
          label={translate('moderation.member.liftSuspension.label')}
          description={translate(
            'moderation.member.liftSuspension.description',
          )}
          isLoading={isPending}
          onPress={onLiftSuspension}
        />
      )}
      {!hasSuspension && member.role !== 'moderator' && (
        <MenuRow
          icon="pause-circle-outline"
          label={translate('moderation.member.suspend.label')}
          description={translate('moderation.member.suspend.description')}
          isDestructive
          onPress={() => onOpenSheet('suspend')}
        />
      )}
    </>
  );
}
