import {useState} from 'react';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {createAppStore} from 'data/redux/store';
import {BadgeCelebration} from 'features/badges/BadgeCelebration';
import {NavigationProvider} from 'navigation/NavigationProvider';
import {RootNavigator} from 'navigation/RootNavigator';
import type {AppDependencies} from 'services/dependencies';
import {AppProviders} from './AppProviders';

export function App({dependencies}: {dependencies: AppDependencies}) {
  const [appStore] = useState(() => createAppStore(dependencies));

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <AppProviders dependencies={dependencies} {...appStore}>
        <ErrorBoundary>
          <NavigationProvider>
            <RootNavigator />
          </NavigationProvider>
          <BadgeCelebration />
        </ErrorBoundary>
      </AppProviders>
    </SafeAreaProvider>
  );
}
