import {act, fireEvent, screen} from '@testing-library/react-native';
import {editPreferences} from 'data/redux/preferences/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle} from 'test/factories/articles';
import {completeSignIn, createSignInAction} from 'test/factories/members';
import {createPage, createPoll, createPost} from 'test/factories/posts';
import {advanceTime, renderScene} from 'test/renderScene';
import {CommunityScene} from '.';

const POST = createPost();

function renderCommunity(posts = [POST], actions = [createSignInAction()]) {
  const dependencies = createTestDependencies();
  dependencies.server.setResponse('GET /posts', createPage(posts));
  return renderScene(CommunityScene, {dependencies, actions});
}

test('a card shows its author’s reputation and opens the post', async () => {
  const {navigation, user} = await renderCommunity();
  await screen.findByRole('button', {name: 'dropshot_dan, 1,240 reputation'});

  await user.press(screen.getByRole('button', {name: POST.title}));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PostDetail',
    params: {postId: POST.id},
  });
});

test('shows a skeleton while loading', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setPending('GET /posts');

  await renderScene(CommunityScene, {dependencies});

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the feed after a failure', async () => {
  const {dependencies, user} = await renderScene(CommunityScene);
  dependencies.server.setResponse('GET /posts', createPage([POST]));

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText(POST.title)).toBeOnTheScreen();
});

test('the empty state leads to the editor', async () => {
  const {navigation, user} = await renderCommunity([]);

  await user.press(await screen.findByText('Write the first post'));

  expect(navigation.getCurrentRoute()?.name).toBe('PostEditor');
});

test('Top shows its own order', async () => {
  const {dependencies, user} = await renderCommunity();
  dependencies.server.setHandler('GET /posts', ({params}) =>
    createPage([createPost({title: `Sorted by ${params.sort}`})]),
  );

  await user.press(screen.getByRole('tab', {name: 'Top'}));

  expect(await screen.findByText('Sorted by top')).toBeOnTheScreen();
});

test('the end of the list loads the next page, without repeating a post', async () => {
  const dependencies = createTestDependencies();
  const olderPost = createPost({id: 'post-2', title: 'An older post'});
  dependencies.server.setHandler('GET /posts', ({params}) =>
    params.cursor ? createPage([POST, olderPost]) : createPage([POST], 'next'),
  );
  await renderScene(CommunityScene, {dependencies});

  fireEvent(await screen.findByText(POST.title), 'endReached');

  await screen.findByText(olderPost.title);
  expect(screen.getAllByText(POST.title)).toHaveLength(1);
});

test('Compose opens the editor after a reader signs in', async () => {
  const rendered = await renderCommunity([POST], []);
  await rendered.user.press(screen.getByLabelText('Compose a post'));
  expect(rendered.navigation.getCurrentRoute()?.name).toBe('SignIn');

  await completeSignIn(rendered);

  expect(rendered.navigation.getCurrentRoute()?.name).toBe('PostEditor');
});

test('after an offline restart, the stored page shows with its controls disabled', async () => {
  const {dependencies} = await renderCommunity([
    createPost({poll: createPoll()}),
  ]);
  await screen.findByText(POST.title);
  await advanceTime(5000);
  screen.unmount();
  dependencies.networkMonitor.setOnline(false);

  await renderScene(CommunityScene, {dependencies});

  expect(screen.getByText(/posting and voting are paused/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Sinner'})).toBeDisabled();
  expect(screen.getByRole('checkbox', {name: /Upvote/})).toBeDisabled();
  expect(screen.getByLabelText('Compose a post')).toBeDisabled();
});

test('blocking a source removes its linked article', async () => {
  const article = createArticle();
  const {store} = await renderCommunity([createPost({linkedArticle: article})]);
  await screen.findByText(article.title);

  await act(async () =>
    store.dispatch(
      editPreferences({type: 'blockSource', sourceId: article.sourceId}),
    ),
  );

  expect(screen.queryByText(article.title)).toBeNull();
});

test('a blocked member’s posts disappear before the server answers', async () => {
  const {dependencies, user} = await renderCommunity();
  dependencies.server.setPending('PUT /me/blocks/member-2');

  await user.press(await screen.findByLabelText('More about this post'));
  await user.press(await screen.findByText('Block dropshot_dan'));

  expect(screen.queryByText(POST.body)).toBeNull();
});

test('a failed block restores the posts, with a message', async () => {
  const {dependencies, user} = await renderCommunity();
  dependencies.server.setPending('GET /posts');

  await user.press(await screen.findByLabelText('More about this post'));
  await user.press(await screen.findByText('Block dropshot_dan'));

  await screen.findByText(/We can’t reach Changeover/);
  expect(screen.getByText(POST.body)).toBeOnTheScreen();
});
