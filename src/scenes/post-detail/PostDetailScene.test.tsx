import {act, screen} from '@testing-library/react-native';
import type {MemberRole, Post} from 'data/api/generated/client';
import {createSignInAction} from 'test/factories/members';
import {
  createComment,
  createPage,
  createPost,
  createThreadOptions,
  OWN_CONTENT,
} from 'test/factories/posts';
import {advanceTime, renderScene} from 'test/renderScene';
import {PostDetailScene} from '.';

const COMMENT = createComment();

async function renderPost(
  overrides: Partial<Post> = {},
  role: MemberRole = 'member',
) {
  const options = createThreadOptions(createPost(overrides), [COMMENT]);
  const rendered = await renderScene(PostDetailScene, {
    ...options,
    actions: [createSignInAction({role})],
  });
  await screen.findByText(COMMENT.body);

  async function selectAction(name: string) {
    await rendered.user.press(screen.getByLabelText('More about this post'));
    await rendered.user.press(await screen.findByRole('button', {name}));
  }

  return {...rendered, server: options.dependencies.server, selectAction};
}

test('shows a skeleton while loading', async () => {
  const options = createThreadOptions();
  options.dependencies.server.setPending('GET /posts/post-1');

  await renderScene(PostDetailScene, options);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test.each([
  [404, 'This post isn’t available'],
  [500, 'That didn’t load'],
])('status=%i shows “%s”', async (status, expectedText) => {
  const options = createThreadOptions();
  options.dependencies.server.setError('GET /posts/post-1', status);

  await renderScene(PostDetailScene, options);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('failed comments offer Retry under the post', async () => {
  const options = createThreadOptions(createPost({commentCount: 3}));
  options.dependencies.server.setError('GET /posts/post-1/comments');

  await renderScene(PostDetailScene, options);

  await screen.findByRole('button', {name: 'Retry'});
  expect(screen.getByText(createPost().body)).toBeOnTheScreen();
});

test('a post without comments invites the first', async () => {
  await renderScene(PostDetailScene, createThreadOptions());

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test.each<[string | RegExp, Partial<Post>]>([
  ['· 2h · edited', {editedAt: '2027-01-27T11:00:00Z'}],
  ['[deleted user]', {author: null}],
  ['[removed]', {author: null, status: 'deleted'}],
  ['Hidden from the community', {...OWN_CONTENT, status: 'hidden'}],
  [/^Only its author and the moderators/, {status: 'hidden'}],
])('shows “%s”', async (expectedText, overrides) => {
  await renderPost(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['hidden', 'deleted'] as const)(
  'a %s post has no comment box',
  async status => {
    await renderPost({status});

    expect(screen.getByText(/closed to comments/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Comment')).toBeNull();
  },
);

test('a post.comment event shows the new comment', async () => {
  const {dependencies, server} = await renderPost();
  await advanceTime(1000);
  server.setResponse(
    'GET /posts/post-1/comments',
    createPage([createComment({body: 'Just in.'})]),
  );

  await act(async () =>
    dependencies.socket.sendEvent('post:post-1', 'post.comment', {
      postId: 'post-1',
      commentId: COMMENT.id,
    }),
  );

  expect(await screen.findByText('Just in.')).toBeOnTheScreen();
});

test('after an offline restart, the thread opens with its comment box disabled', async () => {
  const {dependencies} = await renderPost();
  await advanceTime(5000);
  screen.unmount();
  dependencies.networkMonitor.setOnline(false);

  await renderScene(PostDetailScene, {
    dependencies,
    params: {postId: 'post-1'},
  });

  expect(await screen.findByText(COMMENT.body)).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toBeDisabled();
});

test('a report needs a reason', async () => {
  const {selectAction, user} = await renderPost();
  await selectAction('Report post');

  await user.press(await screen.findByText('Send report'));

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a report of a comment sends its reason', async () => {
  const {server, user} = await renderPost();
  server.setResponse('POST /reports', {});
  await user.press(screen.getByLabelText('More about this comment'));
  await user.press(await screen.findByText('Report comment'));

  await user.press(await screen.findByText('Hate speech'));
  await user.press(screen.getByText('Send report'));

  await screen.findByText('Thanks. A moderator will take a look.');
  expect(server.getRequests('POST /reports')).toMatchObject([
    {
      body: {
        targetType: 'comment',
        targetId: COMMENT.id,
        reason: 'Hate speech',
      },
    },
  ]);
});

test('a confirmed deletion leaves the scene', async () => {
  const {navigation, selectAction, server, user} =
    await renderPost(OWN_CONTENT);
  server.setResponse('DELETE /posts/post-1', null);
  await selectAction('Delete post');

  await user.press(await screen.findByRole('button', {name: 'Delete'}));

  await screen.findByText('Post deleted');
  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

test.each([
  ['2027-01-27T13:00:00Z', 'PostEditor'],
  ['2027-01-27T11:00:00Z', 'Scene'],
])(
  'Edit with editableUntil=%s leads to the route %s',
  async (editableUntil, expectedName) => {
    const {navigation, selectAction} = await renderPost({
      ...OWN_CONTENT,
      editableUntil,
    });

    await selectAction('Edit post');

    expect(navigation.getCurrentRoute()?.name).toBe(expectedName);
  },
);

test('a moderator hides a post directly', async () => {
  const {selectAction, server, user} = await renderPost({}, 'moderator');
  server.setResponse('POST /moderation/hide', null);
  await selectAction('Hide post');

  await user.press(await screen.findByRole('button', {name: 'Hide'}));

  expect(await screen.findByText('Post hidden')).toBeOnTheScreen();
});

test('another member is not offered Edit, Delete or Hide', async () => {
  const {user} = await renderPost();

  await user.press(screen.getByLabelText('More about this post'));

  await screen.findByText('Report post');
  expect(screen.queryByText(/^(Edit|Delete|Hide) post/)).toBeNull();
});
