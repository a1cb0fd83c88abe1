import {act, screen} from '@testing-library/react-native';
import {accountApi, OWN_PROFILE_TAG} from 'data/api/accountApi';
import type {Badge} from 'data/api/generated/client';
import {signOut} from 'data/redux/session/actions';
import {createTestDependencies} from 'test/createTestDependencies';
import {createOwnProfile, createSignInAction} from 'test/factories/members';
import {createBadge, EARNED_BADGE} from 'test/factories/profiles';
import {advanceTime, renderScene} from 'test/renderScene';
import {BadgeCelebration} from '.';
import {CELEBRATION_DURATION_MS} from './useNewBadge';

const UNEARNED_BADGES = [{...EARNED_BADGE, earnedAt: null}, createBadge()];

async function renderCelebration(initialBadges: Badge[] = UNEARNED_BADGES) {
  const dependencies = createTestDependencies();
  const serveBadges = (badges: Badge[]) =>
    dependencies.server.setResponse('GET /me', createOwnProfile({badges}));
  serveBadges(initialBadges);
  const {store, persistor} = await renderScene(BadgeCelebration, {
    dependencies,
    actions: [createSignInAction()],
  });

  async function updateBadges(badges: Badge[]) {
    serveBadges(badges);
    await act(async () =>
      store.dispatch(accountApi.util.invalidateTags([OWN_PROFILE_TAG])),
    );
    await advanceTime(100);
  }

  async function restartApp() {
    await advanceTime(100);
    await act(() => persistor.flush());
    screen.unmount();
    await renderScene(BadgeCelebration, {dependencies});
    await advanceTime(100);
  }

  return {store, serveBadges, updateBadges, restartApp};
}

test('shows a new badge, then removes it', async () => {
  const {updateBadges} = await renderCelebration();

  await updateBadges([EARNED_BADGE]);
  expect(screen.getByText('First Serve')).toBeOnTheScreen();
  await advanceTime(CELEBRATION_DURATION_MS);

  expect(screen.queryByText('New badge')).toBeNull();
});

test('shows two new badges in turn', async () => {
  const {updateBadges} = await renderCelebration();

  await updateBadges([
    EARNED_BADGE,
    createBadge({earnedAt: EARNED_BADGE.earnedAt}),
  ]);
  expect(screen.queryByText('Long Rally')).toBeNull();
  await advanceTime(CELEBRATION_DURATION_MS);

  expect(screen.getByText('Long Rally')).toBeOnTheScreen();
});

test('ignores a badge that was earned before sign-in', async () => {
  const {updateBadges} = await renderCelebration([EARNED_BADGE]);

  await updateBadges([EARNED_BADGE]);

  expect(screen.queryByText('New badge')).toBeNull();
});

test('does not repeat a badge after a restart', async () => {
  const {restartApp, updateBadges} = await renderCelebration();
  await updateBadges([EARNED_BADGE]);

  await restartApp();

  expect(screen.queryByText('New badge')).toBeNull();
});

test('shows a badge that was earned while the app was closed', async () => {
  const {restartApp, serveBadges} = await renderCelebration();
  serveBadges([EARNED_BADGE]);

  await restartApp();

  expect(screen.getByText('First Serve')).toBeOnTheScreen();
});

test('sign-out discards a pending badge', async () => {
  const {store, updateBadges} = await renderCelebration();
  await updateBadges([EARNED_BADGE]);

  await act(async () => store.dispatch(signOut()));

  expect(screen.queryByText('New badge')).toBeNull();
});
