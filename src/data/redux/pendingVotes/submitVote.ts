import {getErrorMessage} from 'data/api/errors';
import type {Post} from 'data/api/generated/client';
import {postsApi} from 'data/api/postsApi';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';
import {updatePost} from '../postCache/queryUpdates';
import type {AppThunk} from '../types';
import {dequeueVote, enqueueVote, selectPendingVotes} from './slice';
import type {Vote} from './votes';

const {addUpvote, castVote, withdrawUpvote} = postsApi.endpoints;

function sendVote(
  postId: string,
  vote: Vote,
): AppThunk<Promise<Partial<Post>>> {
  return async dispatch => {
    if (vote.type === 'upvote') {
      const endpoint = vote.hasUpvoted ? addUpvote : withdrawUpvote;
      return dispatch(endpoint.initiate({postId}, {track: false})).unwrap();
    }
    const castVoteRequest = {postId, optionId: vote.optionId};
    const poll = await dispatch(
      castVote.initiate({castVoteRequest}, {track: false}),
    ).unwrap();
    return {poll};
  };
}

function sendPendingVotes(postId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const vote = selectPendingVotes(getState(), postId)?.[0];
    if (!vote) {
      return;
    }
    try {
      const changes = await dispatch(sendVote(postId, vote));
      // A response that is still in flight can predate the vote.
      await Promise.all(dispatch(postsApi.util.getRunningQueriesThunk()));
      dispatch(updatePost(postId, changes));
    } catch (error) {
      showToast(
        translate('community.voteFailed', {reason: getErrorMessage(error)}),
      );
      // The poll may have closed, or the post may be gone.
      dispatch(postsApi.util.prefetch('getPost', {postId}, {force: true}));
    }
    dispatch(dequeueVote(postId));
    await dispatch(sendPendingVotes(postId));
  };
}

/** Shows `vote` at once. A post's votes are sent one at a time, so the last tap wins. */
export function submitVote(postId: string, vote: Vote): AppThunk {
  return (dispatch, getState) => {
    const isSending = selectPendingVotes(getState(), postId) !== undefined;
    dispatch(enqueueVote({postId, vote}));
    if (!isSending) {
      dispatch(sendPendingVotes(postId));
    }
  };
}
