import {screen} from '@testing-library/react-native';
import type {Post} from 'data/api/generated/client';
import {
  createPoll,
  createPost,
  createThreadOptions,
  OWN_CONTENT,
} from 'test/factories/posts';
import {advanceTime, renderScene} from 'test/renderScene';
import {PostEditorScene} from '.';

async function renderEditor(overrides: Partial<Post>) {
  const post = createPost({...OWN_CONTENT, ...overrides});
  const {dependencies, user} = await renderScene(
    PostEditorScene,
    createThreadOptions(post),
  );
  dependencies.server.setResponse('PATCH /posts/post-1', post);

  /** Returns the body of the request. */
  async function savePost() {
    await user.press(screen.getByRole('button', {name: 'Save'}));
    await screen.findByText('Changes saved');
    return dependencies.server.getRequests('PATCH /posts/post-1')[0]?.body;
  }

  return {user, savePost};
}

test('an edit keeps the photos that were not removed', async () => {
  const {savePost, user} = await renderEditor({
    imageUrls: ['https://example.com/1.jpg', 'https://example.com/2.jpg'],
  });

  await user.press(await screen.findByLabelText('Remove photo 1'));

  expect(await savePost()).toMatchObject({
    imageUrls: ['https://example.com/2.jpg'],
  });
});

test('options can change before the first vote', async () => {
  const {savePost, user} = await renderEditor({
    type: 'poll',
    poll: createPoll({voteCount: 0}),
  });

  await user.paste(await screen.findByLabelText('Option 2'), 'Djokovic');

  expect(await savePost()).toMatchObject({pollOptions: ['Sinner', 'Djokovic']});
});

test('options are locked after the first vote', async () => {
  const {savePost} = await renderEditor({type: 'poll', poll: createPoll()});

  await screen.findByText('Options can’t change once someone has voted.');

  expect(await savePost()).not.toHaveProperty('pollOptions');
});

test('a post past its edit window has no form', async () => {
  await renderEditor({editableUntil: null});

  expect(
    await screen.findByText('This post can’t be edited'),
  ).toBeOnTheScreen();
});

test('an open form stays when the edit window ends', async () => {
  await renderEditor({editableUntil: '2027-01-27T12:00:30Z'});
  await screen.findByLabelText('Title');

  await advanceTime(61_000);

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});
