import {act, screen} from '@testing-library/react-native';
import {clearMemberData} from 'data/redux/session/actions';
import {createTestDependencies} from 'test/createTestDependencies';
import {createSignInAction} from 'test/factories/members';
import {enterText, pressControl} from 'test/interactions';
import {renderScene} from 'test/renderScene';
import {FeedbackScene} from '.';

const MESSAGE = 'Please add wheelchair tennis.';
const MEDIA_URL = 'https://api.example.com/media/a-1.jpg';

async function renderWithMessage(message = MESSAGE, actions = []) {
  const dependencies = createTestDependencies();
  const {server} = dependencies;
  server.setResponse('POST /feedback', {});
  server.setResponse('POST /media', {url: MEDIA_URL});
  const rendered = await renderScene(FeedbackScene, {dependencies, actions});
  await enterText('Your message', message);
  return {...rendered, server};
}

function getSentBodies(server) {
  return server.getRequests('POST /feedback').map(request => request.body);
}

test('sends the message, version and screenshot', async () => {
  const {server} = await renderWithMessage();
  await pressControl('Add a screenshot');

  await pressControl('Send');

  expect(getSentBodies(server)).toMatchObject([
    {message: MESSAGE, appVersion: '1.0.0', screenshotUrl: MEDIA_URL},
  ]);
  expect(screen.getByText('Thank you!')).toBeOnTheScreen();
});

test('success deletes the draft and its screenshot', async () => {
  const {dependencies, store} = await renderWithMessage();
  await pressControl('Add a screenshot');

  await pressControl('Send');

  expect(store.getState().feedbackDraft).toMatchObject({id: null, message: ''});
  expect(dependencies.imagePicker.storedFileNames.size).toBe(0);
});

test.each([
  [9, 'Use at least 10 characters.'],
  [2001, 'Use at most 2,000 characters.'],
])('rejects %i characters without a request', async (length, expectedError) => {
  const {server} = await renderWithMessage('a'.repeat(length));

  await pressControl('Send');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getSentBodies(server)).toEqual([]);
});

test('a retry reuses the id and the upload', async () => {
  const {server} = await renderWithMessage();
  server.setError('POST /feedback');
  await pressControl('Add a screenshot');
  await pressControl('Send');

  await pressControl('Send');

  const [firstBody, secondBody] = getSentBodies(server);
  expect(secondBody).toEqual(firstBody);
  expect(server.getRequests('POST /media')).toHaveLength(1);
});

test('a retry after a conflict has a new id', async () => {
  const {server} = await renderWithMessage();
  server.setError('POST /feedback', 409, 'Already sent.', 'id');
  await pressControl('Send');

  await pressControl('Send');

  const [firstBody, secondBody] = getSentBodies(server);
  expect(secondBody.id).not.toBe(firstBody.id);
});

test('a refused screenshot shows its error and can be sent again', async () => {
  const {server} = await renderWithMessage();
  server.setError('POST /media', 422, 'That image is damaged.', 'file');
  await pressControl('Add a screenshot');
  await pressControl('Send');
  expect(screen.getByText('That image is damaged.')).toBeOnTheScreen();
  server.setResponse('POST /media', {url: MEDIA_URL});

  await pressControl('Send');

  expect(screen.getByText('Thank you!')).toBeOnTheScreen();
});

test('a removed screenshot is not uploaded', async () => {
  const {server} = await renderWithMessage();
  await pressControl('Add a screenshot');
  await pressControl('Remove screenshot');

  await pressControl('Send');

  expect(server.getRequests('POST /media')).toEqual([]);
  expect(getSentBodies(server)).toMatchObject([{message: MESSAGE}]);
});

test('shows the progress of an upload', async () => {
  const {server} = await renderWithMessage();
  server.setPending('POST /media');
  await pressControl('Add a screenshot');

  await pressControl('Send');

  expect(screen.getByLabelText('Uploading photo')).toBeOnTheScreen();
});

test('the draft survives a 401', async () => {
  const {server} = await renderWithMessage(MESSAGE, [createSignInAction()]);
  server.setError('POST /feedback', 401);

  await pressControl('Send');

  expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  const {dependencies, persistor} = await renderWithMessage();
  await pressControl('Add a screenshot');
  await act(() => persistor.flush());
  screen.unmount();

  await renderScene(FeedbackScene, {dependencies});

  expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove screenshot')).toBeOnTheScreen();
});

test('the open form empties when member data is cleared', async () => {
  const {store} = await renderWithMessage();

  await act(async () => store.dispatch(clearMemberData()));

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
});

test('sending is disabled offline', async () => {
  const {dependencies} = await renderWithMessage();

  await act(async () => dependencies.networkMonitor.setOnline(false));

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});
