import {screen} from '@testing-library/react-native';
import {createTestDependencies} from 'test/createTestDependencies';
import {createOwnProfile, createSignInAction} from 'test/factories/members';
import {createMemberProfile, EARNED_BADGE} from 'test/factories/profiles';
import {pressControl} from 'test/interactions';
import {renderScene} from 'test/renderScene';
import {BadgesScene} from '.';

const PROFILE_ROUTE = 'GET /members/member-2';
const params = {memberId: 'member-2'};

test('lists earned badges, progress and the point rules', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setResponse(PROFILE_ROUTE, createMemberProfile());

  await renderScene(BadgesScene, {dependencies, params});

  expect(await screen.findByText('1 of 2 earned')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Long Rally, 50 comments, 31 of 50'),
  ).toBeOnTheScreen();
  expect(screen.getByText('How points are earned')).toBeOnTheScreen();
});

test('shows the member’s own badges offline', async () => {
  const dependencies = createTestDependencies();
  dependencies.networkMonitor.setOnline(false);

  await renderScene(BadgesScene, {
    dependencies,
    params: {memberId: 'member-1'},
    actions: [createSignInAction(createOwnProfile({badges: [EARNED_BADGE]}))],
  });

  expect(screen.getByText('First Serve')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setPending(PROFILE_ROUTE);

  await renderScene(BadgesScene, {dependencies, params});

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the badges after a failure', async () => {
  const {dependencies} = await renderScene(BadgesScene, {params});
  await screen.findByText('That didn’t load');
  dependencies.server.setResponse(PROFILE_ROUTE, createMemberProfile());

  await pressControl('Retry');

  expect(screen.getByText('First Serve')).toBeOnTheScreen();
});
