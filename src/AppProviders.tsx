import {useEffect, type PropsWithChildren} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ToastHost} from 'components/ToastHost';
import {observeDevice} from 'data/redux/device/observeDevice';
import {startApp} from 'data/redux/startup';
import type {AppStore} from 'data/redux/store';
import type {AppDependencies} from 'services/dependencies';
import {DependenciesContext} from 'services/DependenciesContext';

interface AppProvidersProps extends AppStore, PropsWithChildren {
  dependencies: AppDependencies;
}

/** Provides the dependencies and the store, and renders its children once startup is complete. */
export function AppProviders({
  dependencies,
  store,
  persistor,
  children,
}: AppProvidersProps) {
  useEffect(() => store.dispatch(observeDevice()), [store]);

  return (
    <GestureHandlerRootView>
      <DependenciesContext value={dependencies}>
        <Provider store={store}>
          <PersistGate
            persistor={persistor}
            onBeforeLift={() => store.dispatch(startApp())}>
            {children}
          </PersistGate>
        </Provider>
      </DependenciesContext>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
