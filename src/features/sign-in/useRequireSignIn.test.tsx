import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button} from 'components/Button';
import {expireSession} from 'data/api/responseActions';
import {
  completeSignIn,
  createAccount,
  createSignInAction,
} from 'test/factories/members';
import {renderScene} from 'test/renderScene';
import {closeSignInPrompt, useRequireSignIn} from './useRequireSignIn';
import {useSessionExpiryPrompt} from './useSessionExpiryPrompt';

const castVote = jest.fn();

function PollScene() {
  const requireSignIn = useRequireSignIn();
  useSessionExpiryPrompt();
  return <Button label="Vote" onPress={() => requireSignIn(castVote)} />;
}

function pressVote(pressCount = 1) {
  const button = screen.getByRole('button', {name: 'Vote'});
  return act(async () => {
    Array.from({length: pressCount}, () => fireEvent.press(button));
  });
}

beforeEach(() => castVote.mockClear());

test('runs the action at once for a member', async () => {
  await renderScene(PollScene, {actions: [createSignInAction()]});

  await pressVote();

  expect(castVote).toHaveBeenCalledWith(createAccount());
});

test('opens the prompt for a reader', async () => {
  const {navigation} = await renderScene(PollScene);

  await pressVote();

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
  expect(castVote).not.toHaveBeenCalled();
});

test.each([1, 2])(
  'runs the action once after %i presses and a sign-in',
  async pressCount => {
    const rendered = await renderScene(PollScene);
    await pressVote(pressCount);

    await completeSignIn(rendered);

    expect(castVote.mock.calls).toEqual([[createAccount()]]);
  },
);

test('a dismissed prompt discards the action', async () => {
  const rendered = await renderScene(PollScene);
  await pressVote();
  rendered.store.dispatch(closeSignInPrompt());

  await completeSignIn(rendered);

  expect(castVote).not.toHaveBeenCalled();
});

test('a 401 opens the prompt', async () => {
  const {navigation, store} = await renderScene(PollScene, {
    actions: [createSignInAction()],
  });

  await act(async () => store.dispatch(expireSession()));

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});
