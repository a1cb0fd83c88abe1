import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {PagedList} from 'components/PagedList';
import {Flag} from 'components/Flag';
import {Picture} from 'components/Picture';
import {selectArtwork} from 'utils/artwork';
import {renderScene} from 'test/renderScene';
import {Sheet} from '.';

function SheetScene() {
  const [isVisible, setVisible] = useState(false);
  return (
    <>
      <Flag country="IT" />
      <Picture artwork={selectArtwork('a')} />
      <PagedList
        data={Array.from({length: 40}, (_, i) => i)}
        renderItem={({item}) => <Text>row {item}</Text>}
      />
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
  console.log(screen.queryAllByText(/row/).length);
  expect(screen.queryByText('Content')).toBeNull();
});

test('renders its content when it becomes visible', async () => {
  const {user} = await renderScene(SheetScene);

  await user.press(screen.getByRole('button', {name: 'Open'}));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
