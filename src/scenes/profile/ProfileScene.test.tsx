import {act, screen, within} from '@testing-library/react-native';
import type {OwnProfile} from 'data/api/generated/client';
import {editPreferences} from 'data/redux/preferences/slice';
import {saveArticle} from 'data/redux/savedArticles/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle} from 'test/factories/articles';
import {createOwnProfile, createSignInAction} from 'test/factories/members';
import {createModerationItem} from 'test/factories/moderation';
import {
  createComment,
  createPage,
  createPost,
  OWN_CONTENT,
} from 'test/factories/posts';
import {createBadge, EARNED_BADGE} from 'test/factories/profiles';
import {FakePreferencesServer} from 'test/FakePreferencesServer';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {ProfileScene} from '.';

const POST = createPost(OWN_CONTENT);
const ARTICLE = createArticle();
const COMMENTS_ROUTE = 'GET /members/member-1/comments';

async function renderProfile(
  overrides: Partial<OwnProfile> = {},
  posts = [POST],
) {
  const dependencies = createTestDependencies();
  const {server} = dependencies;
  const account = new FakePreferencesServer(server);
  server.setResponse(
    'GET /me',
    createOwnProfile({
      badges: [EARNED_BADGE, createBadge()],
      postCount: 9,
      ...overrides,
    }),
  );
  server.setResponse('GET /members/member-1/posts', createPage(posts));
  server.setResponse(
    'GET /moderation/queue',
    createPage([createModerationItem()]),
  );
  const actions = [createSignInAction(), saveArticle(ARTICLE)];
  const rendered = await renderScene(ProfileScene, {dependencies, actions});
  await advanceTime(100);
  return {...rendered, account, server};
}

test('a reader can open the sign-in prompt', async () => {
  const {navigation} = await renderScene(ProfileScene);

  await pressControl('Sign in');

  expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
});

test('a reader sees saved stories', async () => {
  await renderScene(ProfileScene, {actions: [saveArticle(ARTICLE)]});

  expect(screen.getByText(ARTICLE.title)).toBeOnTheScreen();
});

test('shows reputation, counts, badges and posts', async () => {
  await renderProfile();

  expect(screen.getByLabelText('Reputation: 142')).toBeOnTheScreen();
  expect(screen.getByLabelText('Posts: 9')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('First Serve, First post, earned'),
  ).toBeOnTheScreen();
  expect(screen.getByText('31 of 50')).toBeOnTheScreen();
  expect(screen.getByText('2h · 12 upvotes · 0 comments')).toBeOnTheScreen();
});

test.each([
  ['Edit profile', 'EditProfile'],
  ['See all', 'Badges'],
  [POST.title, 'PostDetail'],
  ['Delete my account and data', 'DeleteAccount'],
])('“%s” opens %s', async (buttonName, expectedRoute) => {
  const {navigation} = await renderProfile();

  await pressControl(buttonName);

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});

test('shows a skeleton while a list loads', async () => {
  const {server} = await renderProfile();
  server.setPending(COMMENTS_ROUTE);

  await pressControl('Comments', 'tab');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads a list after a failure', async () => {
  const {server} = await renderProfile();
  await pressControl('Comments', 'tab');
  server.setResponse(
    COMMENTS_ROUTE,
    createPage([{...createComment(OWN_CONTENT), postTitle: 'Night sessions'}]),
  );

  await pressControl('Retry');

  expect(screen.getByText('On “Night sessions”')).toBeOnTheScreen();
});

test('the empty state leads to the editor', async () => {
  const {navigation} = await renderProfile({}, []);

  await pressControl('Write a post');

  expect(navigation.getCurrentRoute()?.name).toBe('PostEditor');
});

test('a long list is collapsed until “Show all posts”', async () => {
  await renderProfile(
    {},
    [1, 2, 3, 4, 5, 6].map(number =>
      createPost({id: `post-${number}`, title: `Post ${number}`}),
    ),
  );
  expect(screen.queryByText('Post 6')).toBeNull();

  await pressControl('Show all posts');

  expect(screen.getByText('Post 6')).toBeOnTheScreen();
});

test('badges and saved stories show after an offline restart', async () => {
  const {dependencies, persistor} = await renderProfile();
  await act(() => persistor.flush());
  screen.unmount();
  dependencies.networkMonitor.setOnline(false);

  await renderScene(ProfileScene, {dependencies});
  await pressControl('Saved', 'tab');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('First Serve')).toBeOnTheScreen();
  expect(screen.getByText(ARTICLE.title)).toBeOnTheScreen();
});

test('deleting a post refreshes the list and the reputation', async () => {
  const {server} = await renderProfile();
  server.setResponse('DELETE /posts/post-1', null);
  server.setResponse('GET /members/member-1/posts', createPage([]));
  server.setResponse('GET /me', createOwnProfile({reputation: 125}));

  await pressControl('More about this post');
  await pressControl('Delete post');
  await pressControl('Delete');

  expect(screen.getByText('No posts yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reputation: 125')).toBeOnTheScreen();
});

test('marks a hidden post', async () => {
  await renderProfile({}, [{...POST, status: 'hidden'}]);

  expect(screen.getByText(/only you and moderators/)).toBeOnTheScreen();
});

test.each([
  {suspendedUntil: '2027-02-03T12:00:00Z', expectedCount: 1},
  {suspendedUntil: '2027-01-20T12:00:00Z', expectedCount: 0},
])(
  'shows $expectedCount notices for suspendedUntil=$suspendedUntil',
  async ({suspendedUntil, expectedCount}) => {
    await renderProfile({suspendedUntil});

    expect(screen.queryAllByText(/^Suspended until/)).toHaveLength(
      expectedCount,
    );
  },
);

test('asks a member with a generated name to choose one', async () => {
  await renderProfile({hasGeneratedName: true});

  expect(screen.getByText('Choose your name')).toBeOnTheScreen();
});

test('a member has no link to the moderation queue', async () => {
  await renderProfile();

  expect(screen.queryByText('Moderation queue')).toBeNull();
});

test('a moderator’s link shows the length of the queue', async () => {
  await renderProfile({role: 'moderator'});

  const link = screen.getByRole('button', {name: 'Moderation queue'});

  expect(await within(link).findByText('1')).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  const {user} = await renderProfile();
  await pressControl('Sign out');

  await user.press(
    within(screen.getByLabelText('Sign out?')).getByRole('button', {
      name: 'Sign out',
    }),
  );

  expect(await screen.findByText('Join the conversation')).toBeOnTheScreen();
});

test('Sign out warns while a follow is not synchronized', async () => {
  const {account, store} = await renderProfile();
  await pressControl('Sign out');
  expect(screen.queryByText(/haven’t reached your account/)).toBeNull();
  account.onWrite.mockReturnValue(new Promise(() => {}));

  await act(async () =>
    store.dispatch(editPreferences({type: 'followTopic', topicId: 'clay'})),
  );

  expect(screen.getByText(/haven’t reached your account/)).toBeOnTheScreen();
});
