import {act, screen} from '@testing-library/react-native';
import {
  completeSignIn,
  createOwnProfile,
  createSignInAction,
} from 'test/factories/members';
import {createPost} from 'test/factories/posts';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {PostEditorScene} from '.';

const TITLE = 'My first night session';
const IMAGE_URL = 'https://api.example.com/media/1.jpg';

async function renderEditor({title = TITLE, params = {}} = {}) {
  const rendered = await renderScene(PostEditorScene, {
    params,
    actions: [createSignInAction()],
  });
  const {server} = rendered.dependencies;
  server.setHandler('POST /posts', ({body}) => createPost(body as object));
  await rendered.user.paste(screen.getByLabelText('Title'), title);

  function getRequestBodies() {
    return server.getRequests('POST /posts').map(({body}) => body);
  }

  return {...rendered, server, getRequestBodies};
}

test('a published story opens, and its draft and files are deleted', async () => {
  const {dependencies, navigation, server, store} = await renderEditor();
  server.setResponse('POST /media', {url: IMAGE_URL});
  await pressControl('Add photos');

  await pressControl('Post');

  expect(navigation.getCurrentRoute()?.name).toBe('PostDetail');
  expect(store.getState().drafts.posts).toEqual({});
  expect(dependencies.imagePicker.storedFileNames.size).toBe(0);
});

test('a short title is refused before any request', async () => {
  const {getRequestBodies} = await renderEditor({title: 'Ace'});

  await pressControl('Post');

  expect(screen.getByText('Use at least 5 characters.')).toBeOnTheScreen();
  expect(getRequestBodies()).toEqual([]);
});

test('a poll with one option is refused before any request', async () => {
  const {getRequestBodies, user} = await renderEditor();
  await user.press(screen.getByRole('tab', {name: 'Poll'}));
  await user.paste(screen.getByLabelText('Option 1'), 'Clay');

  await pressControl('Post');

  expect(
    screen.getByText('A poll needs at least 2 options.'),
  ).toBeOnTheScreen();
  expect(getRequestBodies()).toEqual([]);
});

test('the options of an abandoned poll do not block a story', async () => {
  const {getRequestBodies, user} = await renderEditor();
  await user.press(screen.getByRole('tab', {name: 'Poll'}));
  await pressControl('Post');
  await user.press(screen.getByRole('tab', {name: 'Story'}));

  await pressControl('Post');

  expect(getRequestBodies()).toEqual([
    expect.not.objectContaining({pollOptions: expect.anything()}),
  ]);
});

test('a poll has at most six options', async () => {
  const {user} = await renderEditor();
  await user.press(screen.getByRole('tab', {name: 'Poll'}));

  for (let optionCount = 2; optionCount < 6; optionCount++) {
    await pressControl('Add option');
  }

  expect(screen.getByLabelText('Option 6')).toBeOnTheScreen();
  expect(screen.queryByText('Add option')).toBeNull();
});

test('a post has at most four photos, and removing one deletes its file', async () => {
  const {dependencies} = await renderEditor();
  dependencies.imagePicker.selectionCount = 9;
  await pressControl('Add photos');
  expect(screen.queryByLabelText('Add photos')).toBeNull();

  await pressControl('Remove photo 2');

  expect(screen.getByText('3 / 4')).toBeOnTheScreen();
  expect(dependencies.imagePicker.storedFileNames).not.toContain('photo-2.jpg');
});

test('an upload shows its progress', async () => {
  const {server} = await renderEditor();
  server.setPending('POST /media');
  await pressControl('Add photos');

  await pressControl('Post');

  expect(screen.getByLabelText('Uploading photo')).toBeOnTheScreen();
});

test('Retry publishes the post after a failed upload', async () => {
  const {getRequestBodies, server} = await renderEditor();
  await pressControl('Add photos');
  await pressControl('Post');
  server.setResponse('POST /media', {url: IMAGE_URL});

  await pressControl('Retry');

  expect(getRequestBodies()).toMatchObject([
    {title: TITLE, imageUrls: [IMAGE_URL]},
  ]);
});

test.each([
  [429, 'You’ve reached the daily post limit.', null],
  [403, 'Your account is suspended until 3 February 2027.', null],
  [400, 'That article is no longer available.', 'linkedArticleId'],
])(
  'status=%i shows “%s” and keeps the text',
  async (status, message, field) => {
    const {server} = await renderEditor({
      params: {linkedArticleId: 'article-1'},
    });
    server.setError('POST /posts', status, message, field);

    await pressControl('Post');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
  },
);

test('a removed article is not linked', async () => {
  const {getRequestBodies} = await renderEditor({
    params: {linkedArticleId: 'article-1'},
  });
  await pressControl('Remove linked article');

  await pressControl('Post');

  expect(getRequestBodies()).toMatchObject([{linkedArticleId: null}]);
});

test('the text, photos and id survive a 401 and a restart', async () => {
  const {dependencies, getRequestBodies, server} = await renderEditor();
  server.setResponse('POST /media', {url: IMAGE_URL});
  server.setError('POST /posts', 401);
  await pressControl('Add photos');
  await pressControl('Post');
  await advanceTime(5000);
  screen.unmount();
  await renderScene(PostEditorScene, {
    dependencies,
    actions: [createSignInAction()],
  });

  await pressControl('Post');

  const [firstBody, secondBody] = getRequestBodies();
  expect(firstBody).toMatchObject({
    id: expect.any(String),
    imageUrls: [IMAGE_URL],
  });
  expect(secondBody).toEqual(firstBody);
});

test('after a 401, signing in publishes the post', async () => {
  const rendered = await renderEditor();
  rendered.server.setError('POST /posts', 401);
  await pressControl('Post');
  rendered.server.setResponse(
    'POST /posts',
    createPost({title: TITLE, body: ''}),
  );

  await completeSignIn(rendered);

  expect(await screen.findByText('Your post is up')).toBeOnTheScreen();
});

test('accepting the community rules publishes the post', async () => {
  const {navigation, server} = await renderEditor();
  server.setError('POST /posts', 403, 'Accept first.', 'rulesAccepted');
  await pressControl('Post');
  server.setResponse('PATCH /me', createOwnProfile());
  server.setResponse('POST /posts', createPost({title: TITLE, body: ''}));

  await pressControl('Agree and post');

  expect(navigation.getCurrentRoute()?.name).toBe('PostDetail');
});

test('a draft is discarded only after a confirmation', async () => {
  const {store} = await renderEditor();
  await pressControl('Discard');
  expect(store.getState().drafts.posts).not.toEqual({});

  await pressControl('Discard draft');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(store.getState().drafts.posts).toEqual({});
});

test('offline, Post is disabled with a message', async () => {
  const {dependencies} = await renderEditor();

  await act(async () => dependencies.networkMonitor.setOnline(false));

  expect(screen.getByRole('button', {name: 'Post'})).toBeDisabled();
  expect(screen.getByText(/your draft is safe/)).toBeOnTheScreen();
});
