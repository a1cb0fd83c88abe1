import {createNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {UnknownAction} from '@reduxjs/toolkit';
import {act, render, userEvent} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppProviders} from 'AppProviders';
import {NavigationProvider} from 'navigation/NavigationProvider';
import type {RootStackParamList} from 'types/navigation';
import {
  createTestDependencies,
  type TestDependencies,
} from './createTestDependencies';
import {createTestStore} from './createTestStore';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
const ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'Tabs',
  'AdRemoval',
  'Article',
  'Badges',
  'Browser',
  'CommentEditor',
  'DeleteAccount',
  'Digest',
  'EditProfile',
  'Feedback',
  'FullCoverage',
  'ImageViewer',
  'MatchDetail',
  'MemberProfile',
  'ModerationQueue',
  'PostDetail',
  'PostEditor',
  'Profile',
  'Search',
  'Settings',
  'SignIn',
  'TagArticle',
  'TopicDetail',
];

const Stack = createNativeStackNavigator();

interface RenderOptions {
  dependencies?: TestDependencies;
  params?: object;
  /** Dispatched before the first render. */
  actions?: UnknownAction[];
}

function EmptyScene() {
  return null;
}

/** Advances the fake timers, with the promises and renders that they start. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `Scene` above `Tabs`, in the real providers and store. Every other route is empty. */
export async function renderScene<Props>(
  Scene: ComponentType<Props>,
  {
    dependencies = createTestDependencies(),
    params,
    actions = [],
  }: RenderOptions = {},
) {
  const appStore = await createTestStore(dependencies);
  actions.forEach(action => appStore.store.dispatch(action));
  const navigation = createNavigationContainerRef<RootStackParamList>();

  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <AppProviders dependencies={dependencies} {...appStore}>
        <NavigationProvider
          ref={navigation}
          initialState={{routes: [{name: 'Tabs'}, {name: 'Scene', params}]}}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="Scene" component={Scene as ComponentType} />
            {ROUTE_NAMES.map(name => (
              <Stack.Screen key={name} name={name} component={EmptyScene} />
            ))}
          </Stack.Navigator>
        </NavigationProvider>
      </AppProviders>
    </SafeAreaProvider>,
  );
  await advanceTime(0);

  return {...appStore, dependencies, navigation, user: userEvent.setup()};
}
