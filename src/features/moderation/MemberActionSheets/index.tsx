import type {PropsWithChildren} from 'react';
import {Avatar} from 'components/Avatar';
import {AvatarRow} from 'components/AvatarRow';
import {ROW_AVATAR_SIZE} from 'components/AvatarRow/styles';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Divider} from 'components/Divider';
import {Sheet} from 'components/Sheet';
import type {ModeratedMember} from 'data/api/generated/client';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppSelector} from 'data/redux/hooks';
import {ReportSheet} from 'features/posts/ReportSheet';
import {translate} from 'i18n';
import {ModeratorRows} from './ModeratorRows';
import {SuspendSheet} from './SuspendSheet';
import type {MemberSheetName} from './types';
import {useMemberModeration} from './useMemberModeration';

const RESET_ACTIONS = ['resetName', 'resetAvatar'] as const;

interface MemberActionSheetsProps extends PropsWithChildren {
  member: ModeratedMember;
  openSheet: MemberSheetName | null;
  setOpenSheet: (name: MemberSheetName | null) => void;
}

/** A member's menu and the sheets that it leads to. Children are rows above a moderator's. */
export function MemberActionSheets({
  member,
  openSheet,
  setOpenSheet,
  children,
}: MemberActionSheetsProps) {
  const viewer = useAppSelector(selectCurrentMember);
  const closeSheet = () => setOpenSheet(null);
  const moderation = useMemberModeration(member.id, closeSheet);
  const name = member.displayName;

  return (
    <>
      <Sheet
        label={translate('community.actions.label')}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}>
        <AvatarRow
          avatar={
            <Avatar
              name={name}
              imageUrl={member.avatarUrl}
              size={ROW_AVATAR_SIZE}
            />
          }
          title={name}
        />
        <Divider />
        {children}
        {viewer?.role === 'moderator' && (
          <ModeratorRows
            member={member}
            isPending={moderation.isPending}
            onOpenSheet={setOpenSheet}
            onLiftSuspension={moderation.liftSuspension}
          />
        )}
      </Sheet>
      <ReportSheet
        targetType="profile"
        targetId={member.id}
        isVisible={openSheet === 'report'}
        onClose={closeSheet}
      />
      {RESET_ACTIONS.map(action => (
        <ConfirmSheet
          key={action}
          title={translate(`moderation.member.${action}.title`)}
          message={translate(`moderation.member.${action}.message`, {name})}
          confirmLabel={translate(`moderation.member.${action}.label`)}
          isVisible={openSheet === action}
          isLoading={moderation.isPending}
          onConfirm={moderation[action]}
          onClose={closeSheet}
        />
      ))}
      <SuspendSheet
        name={name}
        isVisible={openSheet === 'suspend'}
        isLoading={moderation.isPending}
        onConfirm={moderation.suspendMember}
        onClose={closeSheet}
      />
    </>
  );
}
