import type {Poll, Post} from 'data/api/generated/client';

export type Vote =
  {type: 'poll'; optionId: string} | {type: 'upvote'; hasUpvoted: boolean};

function applyPollVote(poll: Poll, optionId: string): Poll {
  const totalCount = poll.voteCount + (poll.votedOptionId ? 0 : 1);
  const options = poll.options.map(option => {
    const voteCount =
      option.voteCount +
      Number(option.id === optionId) -
      Number(option.id === poll.votedOptionId);
    const percentage = Math.round((100 * voteCount) / totalCount);
    return {...option, voteCount, percentage};
  });
  return {...poll, options, voteCount: totalCount, votedOptionId: optionId};
}

/** Predicts the server's result. A vote that `post` already includes changes no count. */
export function applyVote(post: Post, vote: Vote): Post {
  if (vote.type === 'poll') {
    return {
      ...post,
      poll: post.poll && applyPollVote(post.poll, vote.optionId),
    };
  }
  const {hasUpvoted} = vote;
  const score = post.score + Number(hasUpvoted) - Number(post.hasUpvoted);
  return {...post, hasUpvoted, score};
}
