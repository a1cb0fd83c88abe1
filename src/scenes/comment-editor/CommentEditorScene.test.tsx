import {screen} from '@testing-library/react-native';
import {completeSignIn, createSignInAction} from 'test/factories/members';
import {createComment} from 'test/factories/posts';
import {enterText, pressControl} from 'test/interactions';
import {renderScene} from 'test/renderScene';
import {CommentEditorScene} from '.';

const EDIT_ROUTE = 'PATCH /comments/comment-1';

async function renderWithText(text: string) {
  const rendered = await renderScene(CommentEditorScene, {
    params: {commentId: 'comment-1', body: 'Out by a mile.'},
    actions: [createSignInAction()],
  });
  await enterText('Comment', text);
  return {...rendered, server: rendered.dependencies.server};
}

test('Save sends the new text', async () => {
  const {server} = await renderWithText('On the line.');
  server.setResponse(EDIT_ROUTE, createComment());

  await pressControl('Save');

  await screen.findByText('Changes saved');
  expect(server.getRequests(EDIT_ROUTE)[0]?.body).toEqual({
    body: 'On the line.',
  });
});

test('blank text is refused', async () => {
  await renderWithText('  ');

  await pressControl('Save');

  expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
});

test('a refused edit keeps the text, with the reason', async () => {
  const {server} = await renderWithText('On the line.');
  server.setError(EDIT_ROUTE, 409, 'You can only edit in the first 24 hours.');

  await pressControl('Save');

  await screen.findByText('You can only edit in the first 24 hours.');
  expect(screen.getByDisplayValue('On the line.')).toBeOnTheScreen();
});

test('after a 401, signing in saves the edit', async () => {
  const rendered = await renderWithText('On the line.');
  rendered.server.setError(EDIT_ROUTE, 401);
  await pressControl('Save');
  rendered.server.setResponse(EDIT_ROUTE, createComment());

  await completeSignIn(rendered);

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
});
