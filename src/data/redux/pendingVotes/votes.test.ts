import {createPoll, createPost} from 'test/factories/posts';
import {applyVote} from './votes';

function getResults(votedOptionId: string | null, optionId: string) {
  const post = createPost({poll: createPoll({votedOptionId})});
  return applyVote(post, {type: 'poll', optionId}).poll?.options.map(
    ({voteCount, percentage}) => [voteCount, percentage],
  );
}

test('a first vote adds one to its option', () => {
  expect(getResults(null, 'option-1')).toEqual([
    [3, 75],
    [1, 25],
  ]);
});

test('a changed vote moves one count', () => {
  expect(getResults('option-1', 'option-2')).toEqual([
    [1, 33],
    [2, 67],
  ]);
});

test('a vote that the poll already includes is not counted again', () => {
  expect(getResults('option-1', 'option-1')).toEqual([
    [2, 67],
    [1, 33],
  ]);
});

test.each([
  {hadUpvoted: false, hasUpvoted: true, expectedScore: 13},
  {hadUpvoted: true, hasUpvoted: false, expectedScore: 11},
  {hadUpvoted: true, hasUpvoted: true, expectedScore: 12},
])(
  'an upvote from $hadUpvoted to $hasUpvoted turns 12 into $expectedScore',
  ({hadUpvoted, hasUpvoted, expectedScore}) => {
    const post = createPost({score: 12, hasUpvoted: hadUpvoted});

    expect(applyVote(post, {type: 'upvote', hasUpvoted}).score).toBe(
      expectedScore,
    );
  },
);
