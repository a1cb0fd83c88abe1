import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from 'components/ErrorBoundary';
import type {AppStore} from 'data/redux/store';
import {BadgeCelebration} from 'features/badges/BadgeCelebration';
import {NavigationProvider} from 'navigation/NavigationProvider';
import {RootNavigator} from 'navigation/RootNavigator';
import type {AppDependencies} from 'services/dependencies';
import {AppProviders} from './AppProviders';

export interface AppProps extends AppStore {
  dependencies: AppDependencies;
}

export function App(props: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <AppProviders {...props}>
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
