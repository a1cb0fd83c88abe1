import {screen} from '@testing-library/react-native';
import {setMemberAdFree} from 'data/redux/purchase/slice';
import {AdRemovalAdSlot} from 'services/native/AdRemovalAdSlot';
import {createTestDependencies} from 'test/createTestDependencies';
import {renderScene} from 'test/renderScene';
import {AdCard} from './AdCard';

function FirstAd() {
  return <AdCard index={0} />;
}

test('the release ad is labelled and opens the paywall', async () => {
  const dependencies = {...createTestDependencies(), AdSlot: AdRemovalAdSlot};
  const {user, navigation} = await renderScene(FirstAd, {dependencies});

  await user.press(screen.getByText('Ad'));

  expect(navigation.getCurrentRoute()?.name).toBe('AdRemoval');
});

test('a supporter sees no ad', async () => {
  await renderScene(FirstAd, {actions: [setMemberAdFree(true)]});

  expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
});
