import type {Comment, Poll, Post} from 'data/api/generated/client';
import {createTestDependencies} from '../createTestDependencies';
import {createMemberSummary, createSignInAction} from './members';

/** The default author, who is not the member of `createSignInAction`. */
export const OTHER_MEMBER = createMemberSummary({
  id: 'member-2',
  displayName: 'dropshot_dan',
  reputation: 1240,
});

/** Overrides for an item that the member of `createSignInAction` wrote and can still edit. */
export const OWN_CONTENT = {
  author: createMemberSummary(),
  authorId: createMemberSummary().id,
  isOwn: true,
  editableUntil: '2027-01-28T10:00:00Z',
};

const CONTENT_DEFAULTS = {
  author: OTHER_MEMBER,
  authorId: OTHER_MEMBER.id,
  status: 'visible',
  createdAt: '2027-01-27T10:00:00Z',
  editedAt: null,
  editableUntil: null,
  isOwn: false,
} as const;

export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    ...CONTENT_DEFAULTS,
    id: 'post-1',
    type: 'story',
    title: 'A grounds pass is the best ticket',
    body: 'Nine hours and six matches.',
    imageUrls: [],
    linkedArticle: null,
    linkedArticleId: null,
    poll: null,
    commentCount: 0,
    score: 12,
    hasUpvoted: false,
    ...overrides,
  };
}

export function createPoll(overrides: Partial<Poll> = {}): Poll {
  return {
    options: [
      {id: 'option-1', text: 'Sinner', voteCount: 2, percentage: 67},
      {id: 'option-2', text: 'Alcaraz', voteCount: 1, percentage: 33},
    ],
    voteCount: 3,
    votedOptionId: null,
    closesAt: '2027-02-03T10:00:00Z',
    isClosed: false,
    ...overrides,
  };
}

export function createComment(overrides: Partial<Comment> = {}): Comment {
  return {
    ...CONTENT_DEFAULTS,
    id: 'comment-1',
    postId: 'post-1',
    body: 'Court 3 is the best seat.',
    ...overrides,
  };
}

export function createPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return {items, nextCursor};
}

/** The `renderScene` options of a signed-in scene about `post`, which the server returns. */
export function createThreadOptions(
  post = createPost(),
  comments: Comment[] = [],
) {
  const dependencies = createTestDependencies();
  dependencies.server.setResponse(`GET /posts/${post.id}`, post);
  dependencies.server.setResponse(
    `GET /posts/${post.id}/comments`,
    createPage(comments),
  );
  return {
    dependencies,
    params: {postId: post.id},
    actions: [createSignInAction()],
  };
}
