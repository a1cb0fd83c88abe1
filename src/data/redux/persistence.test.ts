import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {flushListeners} from 'test/launchApp';
import {setForeground} from './device/slice';
import {feedbackDraftSlice, updateFeedbackDraft} from './feedbackDraft/slice';
import {persistSlice, STATE_VERSION} from './persistence';
import {editPreferences} from './preferences/slice';

const SLOW_READ_DURATION_MS = 60_000;

test('a slow rehydration keeps stored preferences and drafts', async () => {
  const dependencies = createTestDependencies();
  const first = await createTestStore(dependencies);
  first.store.dispatch(editPreferences({type: 'followTopic', topicId: 'clay'}));
  first.store.dispatch(updateFeedbackDraft({message: 'Unsent'}));
  await first.persistor.flush();
  const {getItem} = dependencies.stateStorage;
  dependencies.stateStorage.getItem = key =>
    new Promise(resolve =>
      setTimeout(() => resolve(getItem(key)), SLOW_READ_DURATION_MS),
    );

  const restart = createTestStore(dependencies);
  await jest.advanceTimersByTimeAsync(SLOW_READ_DURATION_MS);

  expect((await restart).store.getState()).toMatchObject({
    preferences: {followedTopicIds: ['clay']},
    feedbackDraft: {message: 'Unsent'},
  });
});

test('leaving the foreground writes pending changes without a timer', async () => {
  const dependencies = createTestDependencies();
  const {store} = await createTestStore(dependencies);
  store.dispatch(updateFeedbackDraft({message: 'Unsent'}));

  store.dispatch(setForeground(false));

  expect(
    await dependencies.stateStorage.getItem('persist:feedbackDraft'),
  ).toContain('Unsent');
});

test('a migration converts the state of an earlier version', async () => {
  const {stateStorage} = createTestDependencies();
  const _persist = JSON.stringify({version: STATE_VERSION - 1});
  await stateStorage.setItem(
    'persist:feedbackDraft',
    JSON.stringify({text: '"Unsent"', _persist}),
  );
  const migrations = {
    [STATE_VERSION]: ({text, ...state}) => ({...state, message: text}),
  };
  const store = configureStore({
    reducer: persistSlice(feedbackDraftSlice, stateStorage, {migrations}),
    middleware: () => [],
  });

  persistStore(store);
  await flushListeners();

  expect(store.getState().message).toBe('Unsent');
});
