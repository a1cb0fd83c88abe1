import {StackActions} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';
import {selectPostDraft} from 'data/redux/drafts/slice';
import {completeSignIn, createSignInAction} from 'test/factories/members';
import {createPost} from 'test/factories/posts';
import {HttpError} from 'test/FakeServer';
import {enterText, pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {PostEditorScene} from '.';

const TITLE = 'My first night session';
const RESPONSE_DELAY_MS = 4000;

let rendered;

beforeEach(async () => {
  rendered = await renderScene(PostEditorScene, {
    actions: [createSignInAction()],
  });
  await enterText('Title', TITLE);
});

function openEditor() {
  return act(async () =>
    rendered.navigation.dispatch(StackActions.push('Scene')),
  );
}

/** Closes the editor `RESPONSE_DELAY_MS` before `createResponse` answers its request. */
async function postAndClose(createResponse = body => createPost(body)) {
  rendered.dependencies.server.setHandler('POST /posts', async ({body}) => {
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    return createResponse(body);
  });
  await pressControl('Post');
  await pressControl('Close');
}

test('a failure after the editor has closed shows a toast', async () => {
  await postAndClose(() => Promise.reject(new HttpError(429, 'Try later.')));

  await advanceTime(RESPONSE_DELAY_MS);

  expect(
    screen.getByText('We couldn’t send your post. Try later.'),
  ).toBeOnTheScreen();
});

test('a reopened editor empties once its draft is published', async () => {
  await postAndClose();
  await openEditor();

  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a late response keeps the draft that replaced its own', async () => {
  await postAndClose();
  await openEditor();
  await pressControl('Discard');
  await pressControl('Discard draft');
  await enterText('Title', 'A second story');

  await advanceTime(RESPONSE_DELAY_MS);

  expect(selectPostDraft(rendered.store.getState(), 'new')?.title).toBe(
    'A second story',
  );
});

test('a covered editor shows the changes made in the one above it', async () => {
  await openEditor();
  await enterText('Title', 'A better title');

  await pressControl('Close');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('A better title');
});

test('after a 401, sign-in by a different member empties the form', async () => {
  rendered.dependencies.server.setError('POST /posts', 401);
  await pressControl('Post');

  await completeSignIn(rendered, {id: 'member-9'});

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});
