import {screen} from '@testing-library/react-native';
import {RootNavigator} from 'navigation/RootNavigator';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import version1State from 'test/fixtures/storedStateVersion1.json';
import {renderScene} from 'test/renderScene';

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
function createVersion1Dependencies() {
  const dependencies = createTestDependencies();
  for (const [sliceName, fields] of Object.entries(version1State)) {
    const entries = Object.entries({
      ...fields,
      _persist: {version: 1, rehydrated: true},
    }).map(([name, value]) => [name, JSON.stringify(value)]);
    dependencies.stateStorage.values.set(
      `persist:${sliceName}`,
      JSON.stringify(Object.fromEntries(entries)),
    );
  }
  return dependencies;
}

test('rehydrates every field of a version 1 state', async () => {
  const {store} = await createTestStore(createVersion1Dependencies());

  expect(store.getState()).toMatchObject(version1State);
});

test('a rehydrated version 1 state has no field that its slice lacks', async () => {
  async function listFieldNames(dependencies) {
    const state = (await createTestStore(dependencies)).store.getState();
    return Object.keys(version1State).map(name =>
      Object.keys(state[name]).sort(),
    );
  }

  expect(await listFieldNames(createVersion1Dependencies())).toEqual(
    await listFieldNames(createTestDependencies()),
  );
});

test('the app opens offline on a version 1 state', async () => {
  const dependencies = createVersion1Dependencies();
  dependencies.networkMonitor.setOnline(false);

  await renderScene(RootNavigator, {dependencies});

  expect(
    await screen.findByText(/survives two match points/),
  ).toBeOnTheScreen();
});
