import {screen} from '@testing-library/react-native';
import type {Post} from 'data/api/generated/client';
import {createTestDependencies} from 'test/createTestDependencies';
import {completeSignIn, createSignInAction} from 'test/factories/members';
import {
  createPage,
  createPoll,
  createPost,
  OWN_CONTENT,
} from 'test/factories/posts';
import {advanceTime, renderScene} from 'test/renderScene';
import {CommunityScene} from '.';

async function renderPoll(
  overrides: Partial<Post> = {},
  actions = [createSignInAction()],
) {
  const dependencies = createTestDependencies();
  const post = createPost({type: 'poll', poll: createPoll(), ...overrides});
  dependencies.server.setResponse('GET /posts', createPage([post]));
  const rendered = await renderScene(CommunityScene, {dependencies, actions});
  await screen.findByText(post.title);
  return {...rendered, server: dependencies.server};
}

function getOption(name: string) {
  return screen.getByRole('radio', {name});
}

test('“See results” reveals the percentages without voting', async () => {
  const {user} = await renderPoll();
  expect(screen.queryByText('67%')).toBeNull();

  await user.press(screen.getByText('See results'));

  expect(getOption('Sinner, 67%')).not.toBeChecked();
});

test('a vote shows before the server answers', async () => {
  const {server, user} = await renderPoll();
  server.setPending('POST /votes');

  await user.press(getOption('Alcaraz'));

  expect(getOption('Alcaraz, 50%')).toBeChecked();
});

test('the server’s counts replace the predicted ones', async () => {
  const {server, user} = await renderPoll();
  server.setResponse('POST /votes', createPoll({voteCount: 40}));

  await user.press(getOption('Alcaraz'));

  expect(await screen.findByText(/^40 votes/)).toBeOnTheScreen();
});

test('a refused vote rolls back, with the reason', async () => {
  const {server, user} = await renderPoll({
    poll: createPoll({votedOptionId: 'option-1'}),
  });
  server.setError('POST /votes', 409, 'This poll has closed.');

  await user.press(getOption('Alcaraz, 33%'));

  await screen.findByText('Your vote didn’t count. This poll has closed.');
  expect(getOption('Sinner, 67%')).toBeChecked();
});

test('a vote on a post that is gone removes its card', async () => {
  const {server, user} = await renderPoll();
  server.setError('POST /votes', 404);
  server.setError('GET /posts/post-1', 404);

  await user.press(getOption('Alcaraz'));

  expect(await screen.findByText('The court is yours')).toBeOnTheScreen();
});

test('a poll locks when its closing time passes on screen', async () => {
  await renderPoll({poll: createPoll({closesAt: '2027-01-27T12:00:30Z'})});

  await advanceTime(61_000);

  expect(getOption('Sinner, 67%')).toBeDisabled();
});

test('a reader’s vote is sent after sign-in', async () => {
  const rendered = await renderPoll({}, []);
  rendered.server.setPending('POST /votes');
  await rendered.user.press(getOption('Sinner'));

  await completeSignIn(rendered);

  expect(rendered.server.getRequests('POST /votes')).toMatchObject([
    {body: {postId: 'post-1', optionId: 'option-1'}},
  ]);
});

test('a slow upvote does not overwrite its withdrawal', async () => {
  const {server, user} = await renderPoll();
  server.setHandler(
    'PUT /posts/post-1/upvote',
    () =>
      new Promise(resolve =>
        setTimeout(() => resolve({score: 13, hasUpvoted: true}), 2000),
      ),
  );
  server.setResponse('DELETE /posts/post-1/upvote', {
    score: 12,
    hasUpvoted: false,
  });

  await user.press(screen.getByLabelText('Upvote, 12 upvotes'));
  await user.press(screen.getByLabelText('Upvote, 13 upvotes'));
  await advanceTime(3000);

  expect(screen.getByLabelText('Upvote, 12 upvotes')).not.toBeChecked();
});

test('a member cannot upvote their own post', async () => {
  const {user} = await renderPoll(OWN_CONTENT);

  await user.press(screen.getByRole('checkbox'));

  expect(screen.getByText('You can’t upvote your own post.')).toBeOnTheScreen();
});
