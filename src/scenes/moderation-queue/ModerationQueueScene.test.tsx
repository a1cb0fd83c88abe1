import {act, screen} from '@testing-library/react-native';
import {createTestDependencies} from 'test/createTestDependencies';
import {createSignInAction} from 'test/factories/members';
import {
  createModerationItem,
  createTextSnapshot,
} from 'test/factories/moderation';
import {createPage} from 'test/factories/posts';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {ModerationQueueScene} from '.';

const QUEUE_ROUTE = 'GET /moderation/queue';
const ITEM = createModerationItem();
const TITLE = ITEM.currentText.title;
const actions = [createSignInAction({role: 'moderator'})];

async function renderQueue(items = [ITEM]) {
  const dependencies = createTestDependencies();
  const {server} = dependencies;
  server.setResponse(QUEUE_ROUTE, createPage(items));
  server.setResponse(
    'GET /moderation/hidden',
    createPage([{...ITEM, hiddenAt: ITEM.reportedAt}]),
  );
  const rendered = await renderScene(ModerationQueueScene, {
    dependencies,
    actions,
  });
  await advanceTime(100);
  return {...rendered, server};
}

test('shows the content, report count and reasons', async () => {
  await renderQueue();

  expect(screen.getByLabelText(TITLE)).toHaveTextContent(
    /2 reports.*Message me fast.*Spam or advertising× 2/,
  );
});

test('an image opens the viewer', async () => {
  const {navigation} = await renderQueue([
    {...ITEM, imageUrls: ['https://example.com/media/a.jpg']},
  ]);

  await pressControl('Photo 1 of 1');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ImageViewer',
    params: {postId: 'post-1', initialIndex: 0},
  });
});

test('“Show more” reveals the end of a long body', async () => {
  const currentText = createTextSnapshot({body: `${'word '.repeat(80)}ending`});
  await renderQueue([createModerationItem({currentText})]);
  expect(screen.queryByText(/ending$/)).toBeNull();

  await pressControl('Show more');

  expect(screen.getByText(/ending$/)).toBeOnTheScreen();
});

test('shows an item whose author was deleted', async () => {
  await renderQueue([{...ITEM, author: null}]);

  expect(
    screen.getByText('[deleted user] · Reported 2h ago'),
  ).toBeOnTheScreen();
});

test.each([
  ['Hide', 'POST /moderation/hide'],
  ['Dismiss', 'POST /moderation/dismiss'],
])(
  '%s removes the item before the queue has reloaded',
  async (label, route) => {
    const {server} = await renderQueue();
    server.setResponse(route, null);
    server.setPending(QUEUE_ROUTE);

    await pressControl(label);

    expect(server.getRequests(route)[0]?.body).toEqual({
      targetType: 'post',
      targetId: 'post-1',
    });
    expect(screen.getByText('All clear')).toBeOnTheScreen();
  },
);

test('a pending decision disables the other one', async () => {
  const {server} = await renderQueue();
  server.setPending('POST /moderation/hide');

  await pressControl('Hide');

  expect(screen.getByRole('button', {name: 'Dismiss'})).toBeDisabled();
});

test('a failed decision keeps the item and shows its cause', async () => {
  await renderQueue();

  await pressControl('Hide');

  expect(screen.getByText(/We can’t reach Changeover/)).toBeOnTheScreen();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('Undo hides a restored item again', async () => {
  const {server} = await renderQueue([]);
  server.setResponse('POST /moderation/restore', null);
  server.setResponse('POST /moderation/hide', null);
  await pressControl('See hidden items');
  await pressControl('Restore');

  await pressControl('Undo');

  expect(server.getRequests('POST /moderation/hide')).toHaveLength(1);
});

test('a reported profile offers member actions instead of Hide', async () => {
  await renderQueue([{...ITEM, targetType: 'profile', postId: null}]);

  await pressControl('Take action');

  expect(screen.getByText('Reset name')).toBeOnTheScreen();
  expect(screen.queryByText('Hide')).toBeNull();
});

test('decisions are disabled offline', async () => {
  const {dependencies} = await renderQueue();

  await act(async () => dependencies.networkMonitor.setOnline(false));

  expect(screen.getByRole('button', {name: 'Hide'})).toBeDisabled();
});

test('shows a skeleton while loading', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setPending(QUEUE_ROUTE);

  await renderScene(ModerationQueueScene, {dependencies, actions});

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test.each([
  [403, 'For moderators only'],
  [500, 'That didn’t load'],
])('status %d shows “%s”', async (status, expectedTitle) => {
  const dependencies = createTestDependencies();
  dependencies.server.setError(QUEUE_ROUTE, status);

  await renderScene(ModerationQueueScene, {dependencies, actions});

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a member is told that the queue is for moderators', async () => {
  await renderScene(ModerationQueueScene, {actions: [createSignInAction()]});

  expect(screen.getByText('For moderators only')).toBeOnTheScreen();
});

test('a reader is asked to sign in', async () => {
  await renderScene(ModerationQueueScene);

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});
