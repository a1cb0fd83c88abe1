import {screen} from '@testing-library/react-native';
import {Button} from 'components/Button';
import {
  createPurchaseDependencies,
  createReinstalledDependencies,
} from 'test/factories/purchases';
import {renderScene} from 'test/renderScene';
import {useRestorePurchase} from './useRestorePurchase';

function RestoreButton() {
  const {restorePurchase} = useRestorePurchase();
  return <Button label="Restore" onPress={restorePurchase} />;
}

test.each([
  [/Your purchase is back/, createReinstalledDependencies],
  [/We found no purchase/, createPurchaseDependencies],
])(
  'a restore reports %s in a toast',
  async (expectedMessage, createDependencies) => {
    const {user} = await renderScene(RestoreButton, {
      dependencies: await createDependencies(),
    });

    await user.press(screen.getByRole('button', {name: 'Restore'}));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);
