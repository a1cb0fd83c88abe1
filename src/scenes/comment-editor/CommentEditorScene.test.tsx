import {screen} from '@testing-library/react-native';
import {createSignInAction} from 'test/factories/members';
import {createComment} from 'test/factories/posts';
import {renderScene} from 'test/renderScene';
import {CommentEditorScene} from '.';

const EDIT_ROUTE = 'PATCH /comments/comment-1';

async function renderWithText(text: string) {
  const {dependencies, user} = await renderScene(CommentEditorScene, {
    params: {commentId: 'comment-1', body: 'Out by a mile.'},
    actions: [createSignInAction()],
  });
  await user.paste(screen.getByDisplayValue('Out by a mile.'), text);
  return {
    server: dependencies.server,
    saveComment: () => user.press(screen.getByText('Save')),
  };
}

test('Save sends the new text', async () => {
  const {saveComment, server} = await renderWithText('On the line.');
  server.setResponse(EDIT_ROUTE, createComment());

  await saveComment();

  await screen.findByText('Changes saved.');
  expect(server.getRequests(EDIT_ROUTE)[0]?.body).toEqual({
    body: 'On the line.',
  });
});

test('blank text is refused', async () => {
  const {saveComment} = await renderWithText('  ');

  await saveComment();

  expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
});

test('a refused edit keeps the text, with the reason', async () => {
  const {saveComment, server} = await renderWithText('On the line.');
  server.setError(EDIT_ROUTE, 409, 'You can only edit in the first 24 hours.');

  await saveComment();

  await screen.findByText('You can only edit in the first 24 hours.');
  expect(screen.getByDisplayValue('On the line.')).toBeOnTheScreen();
});
