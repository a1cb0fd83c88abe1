import {getErrorMessage} from 'data/api/errors';
import type {MemberSummary} from 'data/api/generated/client';
import {postsApi} from 'data/api/postsApi';
import {useAppDispatch} from 'data/redux/hooks';
import {removeListedContent} from 'data/redux/postCache/queryUpdates';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import {showToast, showUndoToast} from 'utils/toast';

type BlockTarget = Pick<MemberSummary, 'id' | 'displayName'>;

interface MemberBlockActions {
  /** Prompts a reader to sign in first. `onBlocked` runs once the server has accepted. */
  blockMember: (member: BlockTarget, onBlocked?: () => void) => void;
  unblockMember: (member: BlockTarget) => Promise<void>;
}

/** Each action ends in a toast, with Undo or with the cause of its failure. */
export function useMemberBlock(): MemberBlockActions {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();

  async function sendBlock(member: BlockTarget, onBlocked?: () => void) {
    const restoreContent = dispatch(
      removeListedContent(item => item.authorId === member.id),
    );
    const {error} = await dispatch(
      postsApi.endpoints.blockMember.initiate({memberId: member.id}),
    );
    if (error) {
      restoreContent();
      showToast(getErrorMessage(error));
      return;
    }
    onBlocked?.();
    showUndoToast(
      translate('community.memberBlock.blocked', {name: member.displayName}),
      () => unblockMember(member),
    );
  }

  async function unblockMember(member: BlockTarget) {
    const {error} = await dispatch(
      postsApi.endpoints.unblockMember.initiate({memberId: member.id}),
    );
    if (error) {
      showToast(getErrorMessage(error));
      return;
    }
    showUndoToast(
      translate('community.memberBlock.unblocked', {name: member.displayName}),
      () => sendBlock(member),
    );
  }

  return {
    blockMember: (member, onBlocked) =>
      requireSignIn(() => sendBlock(member, onBlocked)),
    unblockMember,
  };
}
