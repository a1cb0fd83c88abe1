import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {renderScene} from 'test/renderScene';
import {Sheet} from '.';

function SheetScene() {
  const [isVisible, setVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setVisible(true)} />
      <Sheet
        label="Actions"
        isVisible={isVisible}
        onClose={() => setVisible(false)}>
        <Text>Content</Text>
      </Sheet>
    </>
  );
}

test('renders no content until it is visible', async () => {
  await renderScene(SheetScene);

  expect(screen.queryByText('Content')).toBeNull();
});

test('renders its content when it becomes visible', async () => {
  const {user} = await renderScene(SheetScene);

  await user.press(screen.getByRole('button', {name: 'Open'}));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('hides the scene from screen readers while it is visible', async () => {
  const {user} = await renderScene(SheetScene);

  await user.press(screen.getByRole('button', {name: 'Open'}));

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});
