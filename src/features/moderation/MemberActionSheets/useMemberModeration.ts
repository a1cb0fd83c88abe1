import {getErrorMessage} from 'data/api/errors';
import type {ModeratedMember} from 'data/api/generated/client';
import {
  useLiftSuspensionMutation,
  useResetMemberAvatarMutation,
  useResetMemberNameMutation,
  useSuspendMemberMutation,
} from 'data/api/moderationApi';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

type ActionName = 'resetName' | 'resetAvatar' | 'suspend' | 'liftSuspension';

/** A moderator's actions on a member. Each ends with `onSettled` and a toast. */
export function useMemberModeration(memberId: string, onSettled: () => void) {
  const [resetName, nameReset] = useResetMemberNameMutation();
  const [resetAvatar, avatarReset] = useResetMemberAvatarMutation();
  const [suspendMember, suspension] = useSuspendMemberMutation();
  const [liftSuspension, suspensionLift] = useLiftSuspensionMutation();

  async function reportResult(
    actionName: ActionName,
    request: Promise<{data?: ModeratedMember; error?: unknown}>,
  ) {
    const {data: member, error} = await request;
    onSettled();
    showToast(
      member
        ? translate(`moderation.member.${actionName}.done`, {
            name: member.displayName,
          })
        : getErrorMessage(error),
    );
  }

  return {
    isPending: [nameReset, avatarReset, suspension, suspensionLift].some(
      mutation => mutation.isLoading,
    ),
    resetName: () => reportResult('resetName', resetName({memberId})),
    resetAvatar: () => reportResult('resetAvatar', resetAvatar({memberId})),
    suspendMember: (until: string) =>
      reportResult(
        'suspend',
        suspendMember({memberId, suspendMemberRequest: {until}}),
      ),
    liftSuspension: () =>
      reportResult('liftSuspension', liftSuspension({memberId})),
  };
}
