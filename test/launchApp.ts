import type {UnknownAction} from '@reduxjs/toolkit';
import {observeDevice} from 'data/redux/device/observeDevice';
import {startApp} from 'data/redux/startup';
import type {TestDependencies} from './createTestDependencies';
import {createTestStore} from './createTestStore';

/** Starts the store and its listeners with no scene. `actions` are dispatched before startup. */
export async function launchApp(
  dependencies: TestDependencies,
  actions: UnknownAction[] = [],
) {
  const {store} = await createTestStore(dependencies);
  actions.forEach(action => store.dispatch(action));
  store.dispatch(observeDevice());
  await store.dispatch(startApp());
  await flushListeners();
  return store;
}

/** Completes the listeners, requests and storage writes that wait for no delay. */
export function flushListeners() {
  return jest.advanceTimersByTimeAsync(20);
}
