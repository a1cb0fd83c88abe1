import {StackActions} from '@react-navigation/native';
import {act, screen, waitFor} from '@testing-library/react-native';
import type {CreateCommentRequest} from 'data/api/generated/client';
import {completeSignIn, createOwnProfile} from 'test/factories/members';
import {
  createComment,
  createPage,
  createThreadOptions,
} from 'test/factories/posts';
import {HttpError} from 'test/FakeServer';
import {enterText, pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {PostDetailScene} from '.';

const BODY = 'What a tiebreak!';

function getField() {
  return screen.getByLabelText('Comment');
}

async function renderWithDraft(body = BODY) {
  const options = createThreadOptions();
  const rendered = await renderScene(PostDetailScene, options);
  await rendered.user.paste(await screen.findByLabelText('Comment'), body);
  return {...rendered, options, server: options.dependencies.server};
}

function sendComment() {
  return pressControl('Send comment');
}

test('a sent comment joins the thread and empties the box', async () => {
  const {server} = await renderWithDraft();
  const comment = createComment({body: BODY});
  server.setResponse('POST /comments', comment);
  server.setResponse('GET /posts/post-1/comments', createPage([comment]));

  await sendComment();

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('');
});

test('a comment over the limit is kept and cannot be sent', async () => {
  await renderWithDraft('a'.repeat(1001));

  expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send comment')).toBeDisabled();
});

test('a refused comment stays in the box, with the reason', async () => {
  const {server} = await renderWithDraft();
  server.setError('POST /comments', 429, 'Try again in 2 hours.');

  await sendComment();

  expect(screen.getByText('Try again in 2 hours.')).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue(BODY);
});

test('a retry after a restart repeats the id and the text', async () => {
  const {options, server} = await renderWithDraft();
  server.setError('POST /comments');
  await sendComment();
  await advanceTime(5000);
  screen.unmount();
  await renderScene(PostDetailScene, options);

  await sendComment();

  const [first, second] = server.getRequests('POST /comments');
  expect(first?.body).toMatchObject({id: expect.any(String), body: BODY});
  expect(second?.body).toEqual(first?.body);
});

test('the box empties when the thread shows a comment whose response was lost', async () => {
  const {server} = await renderWithDraft();
  server.setHandler('POST /comments', ({body}) => {
    server.setResponse(
      'GET /posts/post-1/comments',
      createPage([createComment(body as CreateCommentRequest)]),
    );
    throw new HttpError(504, 'Timed out.');
  });

  await sendComment();

  await waitFor(() => expect(getField()).toHaveDisplayValue(''));
  expect(screen.queryByText('Timed out.')).toBeNull();
});

test('a late response keeps the text of a reopened box', async () => {
  const {navigation, options, server} = await renderWithDraft();
  let sendResponse;
  server.setHandler(
    'POST /comments',
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await sendComment();
  await act(async () =>
    navigation.dispatch(StackActions.replace('Scene', options.params)),
  );
  await enterText('Comment', 'One more thought.');

  await act(async () => sendResponse(createComment({body: BODY})));
  await advanceTime(100);

  expect(getField()).toHaveDisplayValue('One more thought.');
});

test('after a 401, signing in sends the comment again', async () => {
  const rendered = await renderWithDraft();
  rendered.server.setError('POST /comments', 401);
  await sendComment();
  rendered.server.setPending('POST /comments');

  await completeSignIn(rendered);

  expect(rendered.server.getRequests('POST /comments')[1]?.body).toMatchObject({
    body: BODY,
  });
});

test('accepting the community rules sends the comment', async () => {
  const {server, user} = await renderWithDraft();
  server.setError('POST /comments', 403, 'Accept first.', 'rulesAccepted');
  await sendComment();
  server.setResponse('PATCH /me', createOwnProfile());
  server.setResponse('POST /comments', createComment({body: BODY}));

  await user.press(await screen.findByText('Agree and post'));

  await waitFor(() => expect(getField()).toHaveDisplayValue(''));
});
