import {expireSession, reportClockOffset} from 'data/api/responseActions';
import {createTestDependencies} from 'test/createTestDependencies';
import {createAccount} from 'test/factories/members';
import {FakePreferencesServer} from 'test/FakePreferencesServer';
import {HttpError} from 'test/FakeServer';
import {flushListeners, launchApp} from 'test/launchApp';
import {setForeground, setOnline} from '../device/slice';
import {editPreferences} from '../preferences/slice';
import {getRetryDelay} from '../retryDelay';
import {signOut} from '../session/actions';
import {signIn} from '../session/thunks';

const DAY_MS = 86_400_000;
const ALL_TOGGLES = {prominent: true, matchStart: true, matchResult: true};

let dependencies;
let account;
let store;

beforeEach(async () => {
  dependencies = createTestDependencies();
  account = new FakePreferencesServer(dependencies.server);
  store = await launchApp(dependencies);
});

async function dispatchAction(action) {
  store.dispatch(action);
  await flushListeners();
}

function signInMember(id = 'member-1') {
  return dispatchAction(
    signIn({token: `token-${id}`, member: createAccount({id})}),
  );
}

function createFollow(topicId) {
  return editPreferences({type: 'followTopic', topicId});
}

function getLocalFollows() {
  return store.getState().preferences.followedTopicIds;
}

describe('sign-in', () => {
  test('merges the follows of the phone and the account', async () => {
    account.writeFromOtherPhone({followedTopicIds: ['clay']});
    await dispatchAction(createFollow('grass'));

    await signInMember();

    expect(getLocalFollows()).toEqual(['clay', 'grass']);
    expect(account.document.followedTopicIds).toEqual(['clay', 'grass']);
  });

  test('a block on either side wins over a follow on the other', async () => {
    account.writeFromOtherPhone({
      followedTopicIds: ['clay'],
      blockedTopicIds: ['grass'],
    });
    await dispatchAction(createFollow('grass'));
    await dispatchAction(
      editPreferences({type: 'blockTopic', topicId: 'clay'}),
    );

    await signInMember();

    expect(account.document.followedTopicIds).toEqual([]);
    expect(account.document.blockedTopicIds).toEqual(['grass', 'clay']);
  });

  test.each([
    ['the phone for a new account', {}, ALL_TOGGLES],
    [
      'an account that has chosen',
      {notify: {...ALL_TOGGLES, prominent: false}},
      {...ALL_TOGGLES, prominent: false},
    ],
  ])('keeps the toggles of %s', async (_name, stored, expectedToggles) => {
    account.writeFromOtherPhone(stored);
    await dispatchAction(
      editPreferences({type: 'setNotify', notify: ALL_TOGGLES}),
    );

    await signInMember();

    expect(account.document.notify).toEqual(expectedToggles);
  });

  test('a merge past the limit keeps the oldest 200 follows', async () => {
    const ids = Array.from({length: 199}, (_item, index) => `topic-${index}`);
    account.writeFromOtherPhone({followedTopicIds: ids});
    await dispatchAction(createFollow('clay'));
    await dispatchAction(createFollow('grass'));

    await signInMember();

    expect(getLocalFollows()).toEqual([...ids, 'clay']);
  });
});

describe('a signed-in phone', () => {
  beforeEach(async () => {
    account.writeFromOtherPhone({followedTopicIds: ['clay']});
    await signInMember();
  });

  test('does not upload stale preferences at launch', async () => {
    account.writeFromOtherPhone({followedTopicIds: ['hard']});

    store = await launchApp(dependencies);

    expect(getLocalFollows()).toEqual(['hard']);
    expect(account.onWrite).not.toHaveBeenCalled();
  });

  test.each([setForeground(true), setOnline(true)])(
    'pulls on $type',
    async action => {
      account.writeFromOtherPhone({followedTopicIds: ['hard']});

      await dispatchAction(action);

      expect(getLocalFollows()).toEqual(['hard']);
    },
  );

  test('applies an offline edit to the newer document after a restart', async () => {
    await dispatchAction(setOnline(false));
    await dispatchAction(createFollow('grass'));
    account.writeFromOtherPhone({followedTopicIds: ['hard']});

    await launchApp(dependencies);

    expect(account.document.followedTopicIds).toEqual(['hard', 'grass']);
  });

  test.each([DAY_MS, -DAY_MS])(
    'stamps server time when its clock is off by %i ms',
    async errorMs => {
      const expectedTime = new Date().toISOString();
      jest.setSystemTime(Date.now() + errorMs);
      store.dispatch(reportClockOffset(-errorMs));

      await dispatchAction(createFollow('grass'));

      expect(account.document.updatedAt).toBe(expectedTime);
    },
  );

  test('replaces a document that is stamped ahead of its own estimate', async () => {
    account.writeFromOtherPhone({
      updatedAt: new Date(Date.now() + 1500).toISOString(),
    });

    await dispatchAction(createFollow('grass'));

    expect(account.document.followedTopicIds).toEqual(['clay', 'grass']);
  });

  test('keeps an edit made during a sync', async () => {
    account.onWrite.mockImplementationOnce(() =>
      store.dispatch(createFollow('hard')),
    );

    await dispatchAction(createFollow('grass'));

    expect(getLocalFollows()).toEqual(['clay', 'grass', 'hard']);
    expect(account.document.followedTopicIds).toEqual(getLocalFollows());
  });

  test('keeps a write by another phone between its read and its write', async () => {
    account.onWrite.mockImplementationOnce(() =>
      account.writeFromOtherPhone({followedTopicIds: ['hard']}),
    );

    await dispatchAction(createFollow('grass'));
    await jest.advanceTimersByTimeAsync(getRetryDelay(1));

    expect(account.document.followedTopicIds).toEqual(['hard', 'grass']);
  });

  test('retries after a server error', async () => {
    account.onWrite.mockRejectedValueOnce(new HttpError(503, 'Unavailable'));

    await dispatchAction(createFollow('grass'));
    await jest.advanceTimersByTimeAsync(getRetryDelay(1));

    expect(account.document.followedTopicIds).toEqual(['clay', 'grass']);
  });

  test('rolls back an edit that the server rejects as invalid', async () => {
    account.onWrite.mockRejectedValueOnce(new HttpError(422, 'Invalid id'));

    await dispatchAction(createFollow('Not a slug'));

    expect(getLocalFollows()).toEqual(['clay']);
  });

  test('discards a response that arrives after sign-out', async () => {
    account.onWrite.mockImplementationOnce(() => store.dispatch(signOut()));

    await dispatchAction(createFollow('grass'));

    expect(getLocalFollows()).toEqual([]);
  });

  test.each([
    ['sends them for the same member', 'member-1', ['hard', 'grass']],
    ['discards them for a different member', 'member-2', ['hard']],
  ])('queues edits after a 401 and %s', async (_name, id, expectedIds) => {
    await dispatchAction(expireSession());
    await dispatchAction(createFollow('grass'));
    account.writeFromOtherPhone({followedTopicIds: ['hard']});

    await signInMember(id);

    expect(getLocalFollows()).toEqual(expectedIds);
    expect(account.document.followedTopicIds).toEqual(expectedIds);
  });
});
