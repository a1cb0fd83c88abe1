import {getErrorMessage} from 'data/api/errors';
import {
  useDeleteCommentMutation,
  useDeletePostMutation,
  useHideItemMutation,
} from 'data/api/postsApi';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';
import type {ContentTarget} from '../useContentActions';

interface RemovalCallbacks {
  onSettled: () => void;
  onRemoved?: () => void;
}

export function useContentRemoval({onSettled, onRemoved}: RemovalCallbacks) {
  const [deletePost, postDeletion] = useDeletePostMutation();
  const [deleteComment, commentDeletion] = useDeleteCommentMutation();
  const [hideItem, hiding] = useHideItemMutation();

  function reportResult(error: unknown, successMessage: string) {
    onSettled();
    showToast(error ? getErrorMessage(error) : successMessage);
    if (!error) {
      onRemoved?.();
    }
  }

  async function deleteContent({type, item}: ContentTarget) {
    const {error} = await (type === 'post'
      ? deletePost({postId: item.id})
      : deleteComment({commentId: item.id}));
    reportResult(error, translate(`community.actions.${type}.deleted`));
  }

  async function hideContent({type, item}: ContentTarget) {
    const {error} = await hideItem({
      targetRequest: {targetType: type, targetId: item.id},
    });
    reportResult(error, translate(`community.actions.${type}.hidden`));
  }

  return {
    isRemoving:
      postDeletion.isLoading || commentDeletion.isLoading || hiding.isLoading,
    deleteContent,
    hideContent,
  };
}
