import {screen, within} from '@testing-library/react-native';
import type {MemberProfile} from 'data/api/generated/client';
import {createTestDependencies} from 'test/createTestDependencies';
import {completeSignIn, createSignInAction} from 'test/factories/members';
import {createPage, createPost} from 'test/factories/posts';
import {createMemberProfile} from 'test/factories/profiles';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {MemberProfileScene} from '.';

const PROFILE_ROUTE = 'GET /members/member-2';
const MODERATION_PATH = '/moderation/members/member-2';
const MODERATOR_ACTIONS = [createSignInAction({role: 'moderator'})];
const MENU_LABEL = 'More about dropshot_dan';
const POST = createPost();
const params = {memberId: 'member-2'};

async function renderMember(
  overrides: Partial<MemberProfile> = {},
  actions = [createSignInAction()],
) {
  const dependencies = createTestDependencies();
  const {server} = dependencies;
  server.setResponse(PROFILE_ROUTE, createMemberProfile(overrides));
  server.setResponse(`${PROFILE_ROUTE}/posts`, createPage([POST]));
  server.setResponse(`${PROFILE_ROUTE}/comments`, createPage([]));
  const rendered = await renderScene(MemberProfileScene, {
    dependencies,
    params,
    actions,
  });
  await advanceTime(100);
  return {...rendered, server};
}

test('shows reputation, badges and posts', async () => {
  await renderMember();

  expect(screen.getByLabelText('Reputation: 1,240')).toBeOnTheScreen();
  expect(screen.getByText('First Serve')).toBeOnTheScreen();
  expect(screen.getByText(POST.title)).toBeOnTheScreen();
});

test('says when the member has no comments', async () => {
  await renderMember();

  await pressControl('Comments', 'tab');

  expect(screen.getByText('No comments yet')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setPending(PROFILE_ROUTE);

  await renderScene(MemberProfileScene, {dependencies, params});

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test.each([
  {status: 404, isOnline: true, expectedTitle: 'This member isn’t here'},
  {status: 500, isOnline: true, expectedTitle: 'That didn’t load'},
  {status: 500, isOnline: false, expectedTitle: 'You’re offline'},
])('shows “$expectedTitle”', async ({status, isOnline, expectedTitle}) => {
  const dependencies = createTestDependencies();
  dependencies.server.setError(PROFILE_ROUTE, status);
  dependencies.networkMonitor.setOnline(isOnline);

  await renderScene(MemberProfileScene, {dependencies, params});

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a reader signs in before reporting', async () => {
  const rendered = await renderMember({}, []);
  await pressControl(MENU_LABEL);
  await pressControl('Report profile');
  expect(rendered.navigation.getCurrentRoute()?.name).toBe('SignIn');

  await completeSignIn(rendered);

  expect(await screen.findByText('Send report')).toBeOnTheScreen();
});

test('Unblock shows a blocked member’s posts again', async () => {
  const {server} = await renderMember({isBlocked: true});
  expect(screen.queryByText(POST.title)).toBeNull();
  server.setResponse('DELETE /me/blocks/member-2', null);
  server.setResponse(PROFILE_ROUTE, createMemberProfile());

  await pressControl('Unblock');

  expect(screen.getByText(POST.title)).toBeOnTheScreen();
});

test('a member gets no moderator actions', async () => {
  await renderMember();

  await pressControl(MENU_LABEL);

  expect(screen.getByText('Block dropshot_dan')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Reset|Suspend)/)).toBeNull();
});

test('the viewer’s own profile has no menu', async () => {
  await renderMember({}, [createSignInAction({id: 'member-2'})]);

  expect(screen.queryByLabelText(MENU_LABEL)).toBeNull();
});

test('a moderator resets an avatar after a confirmation', async () => {
  const {server, user} = await renderMember(
    {avatarUrl: 'https://example.com/a.jpg'},
    MODERATOR_ACTIONS,
  );
  server.setResponse(`DELETE ${MODERATION_PATH}/avatar`, createMemberProfile());
  await pressControl(MENU_LABEL);
  await pressControl('Remove photo');

  await user.press(
    within(screen.getByLabelText('Remove this photo?')).getByRole('button', {
      name: 'Remove photo',
    }),
  );

  expect(
    await screen.findByText('dropshot_dan’s photo removed'),
  ).toBeOnTheScreen();
});

test('a moderator suspends for the selected duration', async () => {
  const route = `PUT ${MODERATION_PATH}/suspension`;
  const {server} = await renderMember({}, MODERATOR_ACTIONS);
  server.setResponse(route, createMemberProfile());
  await pressControl(MENU_LABEL);
  await pressControl('Suspend');

  await pressControl('1 day', 'radio');
  await pressControl('Suspend for 1 day');

  expect(server.getRequests(route)[0]?.body).toEqual({
    until: expect.stringMatching(/^2027-01-28T12:00/),
  });
});

test('a failed moderator action shows its cause', async () => {
  const {server} = await renderMember(
    {suspendedUntil: '2027-02-03T12:00:00Z'},
    MODERATOR_ACTIONS,
  );
  server.setError(
    `DELETE ${MODERATION_PATH}/suspension`,
    403,
    'Moderators only.',
  );
  await pressControl(MENU_LABEL);

  await pressControl('Lift suspension');

  expect(screen.getByText('Moderators only.')).toBeOnTheScreen();
});

test('another moderator cannot be suspended', async () => {
  await renderMember({role: 'moderator'}, MODERATOR_ACTIONS);

  await pressControl(MENU_LABEL);

  expect(screen.getByText('Reset name')).toBeOnTheScreen();
  expect(screen.queryByText('Suspend')).toBeNull();
});
