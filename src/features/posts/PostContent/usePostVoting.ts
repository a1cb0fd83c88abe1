import type {Post} from 'data/api/generated/client';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectPendingVotes} from 'data/redux/pendingVotes/slice';
import {submitVote} from 'data/redux/pendingVotes/submitVote';
import {applyVote} from 'data/redux/pendingVotes/votes';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

/** Returns `confirmedPost` with its pending votes applied, and the actions that add one. */
export function usePostVoting(confirmedPost: Post) {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isOnline = useAppSelector(selectIsOnline);
  const pendingVotes = useAppSelector(state =>
    selectPendingVotes(state, confirmedPost.id),
  );
  const post = (pendingVotes ?? []).reduce(applyVote, confirmedPost);

  function voteForOption(optionId: string) {
    requireSignIn(() =>
      dispatch(submitVote(post.id, {type: 'poll', optionId})),
    );
  }

  function toggleUpvote() {
    requireSignIn(member => {
      if (member.id === post.authorId) {
        showToast(translate('community.post.ownUpvote'));
      } else {
        dispatch(
          submitVote(post.id, {type: 'upvote', hasUpvoted: !post.hasUpvoted}),
        );
      }
    });
  }

  return {
    post,
    canVote: isOnline && post.status === 'visible',
    voteForOption,
    toggleUpvote,
  };
}
