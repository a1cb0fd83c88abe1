import {act, screen} from '@testing-library/react-native';
import {editPreferences} from 'data/redux/preferences/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createSource} from 'test/factories/articles';
import {serveTopics} from 'test/factories/topics';
import {renderScene} from 'test/renderScene';
import {DiscoverSection} from './DiscoverSection';

function createDependencies() {
  const dependencies = createTestDependencies();
  serveTopics(dependencies.server);
  dependencies.server.setResponse('GET /sources', {
    items: [
      createSource({id: 'tour-wire', name: 'Tour Wire'}),
      createSource({id: 'net-cord', name: 'Net Cord', active: false}),
    ],
  });
  return dependencies;
}

function renderDiscover(dependencies = createDependencies()) {
  return renderScene(DiscoverSection, {dependencies});
}

function findButton(name: string) {
  return screen.findByRole('button', {name});
}

test('follows a topic of the selected category', async () => {
  const {user, store} = await renderDiscover();
  await user.press(screen.getByRole('radio', {name: 'Tournaments'}));

  await user.press(await findButton('Follow Wimbledon'));

  expect(store.getState().preferences.followedTopicIds).toEqual(['wimbledon']);
});

test('blocks a source', async () => {
  const {user, store} = await renderDiscover();
  await user.press(screen.getByRole('radio', {name: 'Sources'}));

  await user.press(await findButton('Block Tour Wire'));

  expect(store.getState().preferences.blockedSourceIds).toEqual(['tour-wire']);
});

test('the Sources category omits inactive sources', async () => {
  const {user} = await renderDiscover();

  await user.press(screen.getByRole('radio', {name: 'Sources'}));
  await findButton('Block Tour Wire');

  expect(screen.queryByText('Net Cord')).toBeNull();
});

test('a search matches topics and sources', async () => {
  const {user} = await renderDiscover();

  await user.type(screen.getByRole('searchbox'), 'tour');

  expect(await findButton('Follow Women’s tour')).toBeOnTheScreen();
  expect(await findButton('Block Tour Wire')).toBeOnTheScreen();
  expect(screen.queryByText('Jannik Sinner')).toBeNull();
});

test('shows the empty state for a search without results', async () => {
  const {user} = await renderDiscover();

  await user.type(screen.getByRole('searchbox'), 'xyz');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('explains the limit at the 201st follow', async () => {
  const actions = Array.from({length: 200}, (_, index) =>
    editPreferences({type: 'followTopic', topicId: `topic-${index}`}),
  );
  const {user} = await renderScene(DiscoverSection, {
    dependencies: createDependencies(),
    actions,
  });

  await user.press(await findButton('Follow Jannik Sinner'));

  expect(
    await screen.findByText(
      'You can follow up to 200 topics. Unfollow one to make room.',
    ),
  ).toBeOnTheScreen();
});

test('a skeleton replaces the previous category while the next loads', async () => {
  const {user, dependencies} = await renderDiscover();
  await findButton('Jannik Sinner');
  dependencies.server.setPending('GET /topics');

  await user.press(screen.getByRole('radio', {name: 'Themes'}));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('Jannik Sinner')).toBeNull();
});

test('an empty category can be refreshed', async () => {
  const dependencies = createDependencies();
  serveTopics(dependencies.server, []);
  const {user} = await renderDiscover(dependencies);
  serveTopics(dependencies.server);

  await user.press(await findButton('Refresh'));

  expect(await findButton('Jannik Sinner')).toBeOnTheScreen();
});

test('Retry loads the category after a failure', async () => {
  const dependencies = createDependencies();
  dependencies.server.setError('GET /topics');
  const {user} = await renderDiscover(dependencies);
  serveTopics(dependencies.server);

  await user.press(await findButton('Retry'));

  expect(await findButton('Jannik Sinner')).toBeOnTheScreen();
});

test('loads when the network returns', async () => {
  const dependencies = createDependencies();
  dependencies.networkMonitor.setOnline(false);
  await renderDiscover(dependencies);
  await screen.findByText('You’re offline');

  act(() => dependencies.networkMonitor.setOnline(true));

  expect(await findButton('Jannik Sinner')).toBeOnTheScreen();
});
