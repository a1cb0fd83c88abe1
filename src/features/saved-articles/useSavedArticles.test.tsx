import {screen} from '@testing-library/react-native';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {MAX_SAVED_ARTICLES, saveArticle} from 'data/redux/savedArticles/slice';
import {BLOCK_CASES, BLOCKED_FIELDS} from 'test/blockCases';
import {createArticle} from 'test/factories/articles';
import {renderScene} from 'test/renderScene';
import {useSavedArticles} from './useSavedArticles';

const article = createArticle(BLOCKED_FIELDS);

function SavedScene() {
  const {items, toggleSaved} = useSavedArticles();
  return (
    <>
      <Text>{items.length} saved</Text>
      <Button label="Toggle" onPress={() => toggleSaved(article)} />
    </>
  );
}

test('Undo restores a removed article', async () => {
  const {user} = await renderScene(SavedScene, {
    actions: [saveArticle(article)],
  });
  await user.press(screen.getByText('Toggle'));
  expect(screen.getByText('0 saved')).toBeOnTheScreen();

  await user.press(screen.getByText('Undo'));

  expect(screen.getByText('1 saved')).toBeOnTheScreen();
});

test.each(BLOCK_CASES)(
  'a blocked $target hides a saved article',
  async ({action}) => {
    await renderScene(SavedScene, {
      actions: [saveArticle(article), action],
    });

    expect(screen.getByText('0 saved')).toBeOnTheScreen();
  },
);

test('a full list refuses another article with a message', async () => {
  const actions = Array.from({length: MAX_SAVED_ARTICLES}, () =>
    saveArticle(createArticle()),
  );
  const {user} = await renderScene(SavedScene, {actions});

  await user.press(screen.getByText('Toggle'));

  expect(screen.getByText(/You can save up to 500/)).toBeOnTheScreen();
  expect(screen.getByText('500 saved')).toBeOnTheScreen();
});
