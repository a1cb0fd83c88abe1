import {act} from '@testing-library/react-native';
import {createTestDependencies} from 'test/createTestDependencies';
import {renderScene} from 'test/renderScene';
import {useDeepLinks} from './useDeepLinks';

const MATCH_LINK = 'changeover://match/match-1';
const MATCH_ROUTE = {name: 'MatchDetail', params: {matchId: 'match-1'}};

function LinkReceiver() {
  useDeepLinks();
  return null;
}

test('a tapped notification opens its link', async () => {
  const {dependencies, navigation} = await renderScene(LinkReceiver);

  await act(async () => dependencies.pushRegistrar.tapNotification(MATCH_LINK));

  expect(navigation.getCurrentRoute()).toMatchObject(MATCH_ROUTE);
});

test('the notification that launched the app opens its link', async () => {
  const dependencies = createTestDependencies();
  dependencies.pushRegistrar.tapNotification(MATCH_LINK);

  const {navigation} = await renderScene(LinkReceiver, {dependencies});

  expect(navigation.getCurrentRoute()).toMatchObject(MATCH_ROUTE);
});
