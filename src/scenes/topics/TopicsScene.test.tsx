import type {UnknownAction} from '@reduxjs/toolkit';
import {screen} from '@testing-library/react-native';
import {editPreferences} from 'data/redux/preferences/slice';
import {cacheSource} from 'data/redux/sourceCache/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createSource} from 'test/factories/articles';
import {
  BETTING,
  createBlockActions,
  createFollowActions,
  serveTopics,
  SWIATEK,
  WOMENS_TOUR,
} from 'test/factories/topics';
import {renderScene} from 'test/renderScene';
import type {TopicsSection} from 'types/navigation';
import {TopicsScene} from '.';

const SOURCE = createSource({id: 'lob-smash', name: 'Lob & Smash'});
const FOLLOW_BY_ID = editPreferences({
  type: 'followTopic',
  topicId: SWIATEK.id,
});
const BLOCK_SOURCE_BY_ID = editPreferences({
  type: 'blockSource',
  sourceId: SOURCE.id,
});

function createDependencies({isOnline = true} = {}) {
  const dependencies = createTestDependencies();
  serveTopics(dependencies.server);
  dependencies.server.setResponse('GET /sources', {items: [SOURCE]});
  dependencies.networkMonitor.setOnline(isOnline);
  return dependencies;
}

function renderSection(
  section: TopicsSection,
  actions: UnknownAction[] = [],
  dependencies = createDependencies(),
) {
  return renderScene(TopicsScene, {params: {section}, actions, dependencies});
}

function findButton(name: string) {
  return screen.findByRole('button', {name});
}

describe('Following', () => {
  test('a row opens the topic page', async () => {
    const {user, navigation} = await renderSection(
      'following',
      createFollowActions(SWIATEK),
    );

    await user.press(await findButton('Iga Świątek'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TopicDetail',
      params: {topicId: 'iga-swiatek'},
    });
  });

  test('Undo restores an unfollowed topic', async () => {
    const {user} = await renderSection(
      'following',
      createFollowActions(BETTING),
    );
    await user.press(await findButton('Following Betting'));
    expect(screen.queryByText('Betting')).toBeNull();

    await user.press(await findButton('Undo'));

    expect(await findButton('Following Betting')).toBeOnTheScreen();
  });

  test('Undo of a block follows the topic again', async () => {
    const {user, store} = await renderSection(
      'following',
      createFollowActions(BETTING),
    );
    await user.press(await findButton('More options for Betting'));
    await user.press(await findButton('Block'));
    expect(store.getState().preferences.followedTopicIds).toEqual([]);

    await user.press(await findButton('Undo'));

    expect(store.getState().preferences).toMatchObject({
      followedTopicIds: ['betting'],
      blockedTopicIds: [],
    });
  });

  test('a double tap on Block does not unblock the topic', async () => {
    const {user, store} = await renderSection(
      'following',
      createFollowActions(BETTING),
    );
    await user.press(await findButton('More options for Betting'));

    await user.press(await findButton('Block'));
    await user.press(await findButton('Unblock'));

    expect(store.getState().preferences.blockedTopicIds).toEqual(['betting']);
  });

  test('the empty state leads to Discover', async () => {
    const {user} = await renderSection('following');

    await user.press(await findButton('Discover topics'));

    expect(screen.getByRole('tab', {name: 'Discover'})).toBeSelected();
  });

  test('suggests no player of a blocked tour', async () => {
    await renderSection('following', createBlockActions(WOMENS_TOUR));

    await findButton('Follow Jannik Sinner');

    expect(screen.queryByText('Iga Świątek')).toBeNull();
  });

  test('loads the name of a topic that is known only by id', async () => {
    await renderSection('following', [FOLLOW_BY_ID]);

    expect(await findButton('Following Iga Świątek')).toBeOnTheScreen();
  });

  test('shows a skeleton while names load', async () => {
    const dependencies = createDependencies();
    dependencies.server.setPending('GET /topics');

    await renderSection('following', [FOLLOW_BY_ID], dependencies);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('shows cached names offline', async () => {
    await renderSection(
      'following',
      createFollowActions(SWIATEK),
      createDependencies({isOnline: false}),
    );

    expect(await findButton('Following Iga Świątek')).toBeOnTheScreen();
  });

  test('a topic whose name cannot load can be unfollowed', async () => {
    const dependencies = createDependencies();
    dependencies.server.setError('GET /topics');
    const {user, store} = await renderSection(
      'following',
      [FOLLOW_BY_ID],
      dependencies,
    );

    await user.press(await findButton('Following Iga Swiatek'));

    expect(store.getState().preferences.followedTopicIds).toEqual([]);
  });
});

describe('Blocked', () => {
  test.each([
    ['Betting', createBlockActions(BETTING)],
    ['Lob & Smash', [BLOCK_SOURCE_BY_ID]],
  ])('Undo restores the block of %s', async (name, actions) => {
    const {user} = await renderSection('blocked', actions);
    await user.press(await findButton(`Unblock ${name}`));
    await screen.findByText('Nothing blocked');

    await user.press(await findButton('Undo'));

    expect(await findButton(`Unblock ${name}`)).toBeOnTheScreen();
  });

  test('shows cached names offline', async () => {
    await renderSection(
      'blocked',
      [cacheSource(SOURCE), BLOCK_SOURCE_BY_ID, ...createBlockActions(SWIATEK)],
      createDependencies({isOnline: false}),
    );

    expect(await findButton('Unblock Lob & Smash')).toBeOnTheScreen();
    expect(await findButton('Unblock Iga Świątek')).toBeOnTheScreen();
  });

  test('the empty state leads to Discover', async () => {
    const {user} = await renderSection('blocked');

    await user.press(await findButton('Browse topics and sources'));

    expect(screen.getByRole('tab', {name: 'Discover'})).toBeSelected();
  });
});
