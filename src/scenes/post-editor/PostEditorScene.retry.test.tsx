import {StackActions} from '@react-navigation/native';
import {act} from '@testing-library/react-native';
import {createSignInAction} from 'test/factories/members';
import {createPost} from 'test/factories/posts';
import {HttpError} from 'test/FakeServer';
import {enterText, pressControl} from 'test/interactions';
import {renderScene} from 'test/renderScene';
import {PostEditorScene} from '.';

let navigation;
let postsById;
let isResponseLost;

/** Stores each post once, as the server does. */
function servePosts(server) {
  postsById = {};
  server.setHandler('POST /posts', ({body: request}) => {
    const {id} = request;
    if (id in postsById) {
      return postsById[id];
    }
    postsById[id] = createPost(request);
    server.setHandler(`PATCH /posts/${id}`, ({body}) => {
      postsById[id] = {...postsById[id], ...body};
      return postsById[id];
    });
    return isResponseLost
      ? Promise.reject(new HttpError(504, 'Timeout'))
      : postsById[id];
  });
}

function listStoredTitles() {
  return Object.values(postsById).map(post => post.title);
}

async function enterPost(title, text) {
  await enterText('Title', title);
  await enterText('Text (optional)', text);
}

async function postWithoutResponse() {
  isResponseLost = true;
  await pressControl('Post');
  isResponseLost = false;
}

async function reopenEditor() {
  await pressControl('Close');
  await act(async () => navigation.dispatch(StackActions.push('Scene')));
}

beforeEach(async () => {
  const rendered = await renderScene(PostEditorScene, {
    actions: [createSignInAction()],
  });
  navigation = rendered.navigation;
  servePosts(rendered.dependencies.server);
  await enterPost('Night session', 'Five sets.');
  await postWithoutResponse();
});

test('any change in the same editor edits the published post', async () => {
  await enterPost('Day session', 'Three sets.');

  await pressControl('Post');

  expect(listStoredTitles()).toEqual(['Day session']);
});

test('a reopened draft with a corrected title edits the published post', async () => {
  await reopenEditor();
  await enterText('Title', 'A night session');

  await pressControl('Post');

  expect(listStoredTitles()).toEqual(['A night session']);
});

test('a reopened draft with a new title and text becomes a second post', async () => {
  await reopenEditor();
  await enterPost('Day session', 'Three sets.');

  await pressControl('Post');

  expect(listStoredTitles()).toEqual(['Night session', 'Day session']);
});

test('a retry of the second post creates no third one', async () => {
  await reopenEditor();
  await enterPost('Day session', 'Three sets.');
  await postWithoutResponse();

  await pressControl('Post');

  expect(listStoredTitles()).toEqual(['Night session', 'Day session']);
});
