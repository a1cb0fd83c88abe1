import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {createTestDependencies} from 'test/createTestDependencies';
import {createFollowActions, serveTopics, SINNER} from 'test/factories/topics';
import {renderScene} from 'test/renderScene';
import {OnboardingScene} from '.';

function createDependencies() {
  const dependencies = createTestDependencies();
  serveTopics(dependencies.server);
  return dependencies;
}

function renderOnboarding(dependencies = createDependencies()) {
  return renderScene(OnboardingScene, {dependencies});
}

async function renderNotificationsStep(dependencies = createDependencies()) {
  const scene = await renderScene(OnboardingScene, {
    dependencies,
    actions: createFollowActions(SINNER),
  });
  await scene.user.press(getButton('Continue with 1'));
  return scene;
}

function getButton(name: string) {
  return screen.getByRole('button', {name});
}

function findOption(name: string) {
  return screen.findByRole('checkbox', {name});
}

describe('topics step', () => {
  test('cannot continue without a topic', async () => {
    await renderOnboarding();

    expect(getButton('Pick at least one')).toBeDisabled();
  });

  test('follows and counts the selected topics', async () => {
    const {user, store} = await renderOnboarding();

    await user.press(await findOption('Iga Świątek'));
    await user.press(await findOption('Wimbledon'));

    expect(getButton('Continue with 2')).toBeEnabled();
    expect(store.getState().preferences.followedTopicIds).toEqual([
      'iga-swiatek',
      'wimbledon',
    ]);
  });

  describe('after a selection in search', () => {
    async function selectInSearch() {
      const {user} = await renderOnboarding();
      await user.type(screen.getByRole('searchbox'), 'bet');
      await user.press(await findOption('Betting'));
      await user.press(getButton('Clear search'));
      return user;
    }

    test('shows the topic among the suggestions', async () => {
      await selectInSearch();

      expect(await findOption('Betting')).toBeChecked();
    });

    test('keeps the topic when it is deselected', async () => {
      const user = await selectInSearch();

      await user.press(await findOption('Betting'));

      expect(await findOption('Betting')).not.toBeChecked();
    });
  });

  test('a search without results leads back to the suggestions', async () => {
    const {user} = await renderOnboarding();
    await user.type(screen.getByRole('searchbox'), 'xyz');

    await user.press(await screen.findByText('Start again'));

    expect(await findOption('Wimbledon')).toBeOnTheScreen();
  });

  test('shows a skeleton while the suggestions load', async () => {
    const dependencies = createDependencies();
    dependencies.server.setPending('GET /topics');

    await renderOnboarding(dependencies);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('Retry loads the suggestions after a failure', async () => {
    const dependencies = createDependencies();
    dependencies.server.setError('GET /topics');
    const {user} = await renderOnboarding(dependencies);
    serveTopics(dependencies.server);

    await user.press(await screen.findByText('Retry'));

    expect(await findOption('Wimbledon')).toBeOnTheScreen();
  });

  test('can continue offline with a tour', async () => {
    const dependencies = createDependencies();
    dependencies.networkMonitor.setOnline(false);
    const {user} = await renderOnboarding(dependencies);
    await screen.findByText('You’re offline');

    await user.press(await findOption('Men’s tour'));

    expect(getButton('Continue with 1')).toBeEnabled();
  });
});

describe('notifications step', () => {
  test.each([
    ['Allow notifications', true],
    ['Not now', false],
  ])('"%s" finishes with the toggles set to %s', async (label, isOn) => {
    const {user, store} = await renderNotificationsStep();

    await user.press(getButton(label));

    expect(store.getState()).toMatchObject({
      settings: {hasCompletedOnboarding: true},
      preferences: {
        notify: {prominent: isOn, matchStart: isOn, matchResult: isOn},
      },
    });
  });

  test('finishes when the system prompt is denied', async () => {
    const dependencies = createDependencies();
    await dependencies.pushRegistrar.setPermission('denied');
    const {user, store} = await renderNotificationsStep(dependencies);

    await user.press(getButton('Allow notifications'));

    expect(store.getState().settings.hasCompletedOnboarding).toBe(true);
  });

  test('Back returns to the selection', async () => {
    const {user} = await renderNotificationsStep();

    await user.press(getButton('Back'));

    expect(await findOption('Jannik Sinner')).toBeChecked();
  });

  if (Platform.OS === 'android') {
    test('the hardware back button returns to the selection', async () => {
      await renderNotificationsStep();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(await findOption('Jannik Sinner')).toBeChecked();
    });
  }
});
