import {
  clearAllListeners,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {baseApi} from 'data/api/baseApi';
import type {AppDependencies} from 'services/dependencies';
import {setForeground} from './device/slice';
import {addListeners} from './listeners';
import {createRootReducer} from './rootReducer';
import type {AppDispatch, RootState} from './types';

export function createAppStore(dependencies: AppDependencies) {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    AppDependencies
  >({extra: dependencies});
  addListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(dependencies.stateStorage),
    devTools: __DEV__,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both checks walk the whole cache on every action, which stalls debug builds.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  const persistor = persistStore(store);
  // redux-persist writes from a timer, and timers stop in the background. This listener is the
  // last, so it includes what the others have just saved.
  listeners.startListening({
    predicate: action => setForeground.match(action) && !action.payload,
    effect: () => persistor.flush(),
  });

  return {store, persistor};
}

export type AppStore = ReturnType<typeof createAppStore>;

/** Stops the listeners and storage writes of a store that another one replaces. */
export function stopAppStore({store, persistor}: AppStore): void {
  store.dispatch(clearAllListeners());
  persistor.pause();
}
