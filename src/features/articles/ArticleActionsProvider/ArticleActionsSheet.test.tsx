import type {UnknownAction} from '@reduxjs/toolkit';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  editPreferences,
  selectBlockedSourceIds,
} from 'data/redux/preferences/slice';
import {selectSavedArticles} from 'data/redux/savedArticles/slice';
import {createArticle} from 'test/factories/articles';
import {renderScene} from 'test/renderScene';
import {ArticleRow} from '../ArticleRow';

const article = createArticle();

function RowScene() {
  return <ArticleRow item={article} />;
}

async function openSheet(actions: UnknownAction[] = []) {
  const scene = await renderScene(RowScene, {actions});
  await scene.user.press(screen.getByLabelText(/^More options/));
  await screen.findByLabelText('Story options');
  return scene;
}

test('the accessibility action of a card opens the sheet', async () => {
  await renderScene(RowScene);

  fireEvent(screen.getByLabelText(article.title), 'accessibilityAction', {
    nativeEvent: {actionName: 'longpress'},
  });

  expect(await screen.findByLabelText('Block source')).toBeOnTheScreen();
});

test('Tag opens the tagging scene', async () => {
  const {user, navigation} = await openSheet();

  await user.press(screen.getByLabelText('Tag'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TagArticle',
    params: {articleId: article.id},
  });
});

test('"Save for later" stores the article', async () => {
  const {user, store} = await openSheet();

  await user.press(screen.getByLabelText('Save for later'));

  expect(selectSavedArticles(store.getState())).toEqual([article]);
});

test('a double tap acts once', async () => {
  const {user, store} = await openSheet();
  const saveButton = screen.getByLabelText('Save for later');

  await user.press(saveButton);
  await user.press(saveButton);

  expect(selectSavedArticles(store.getState())).toHaveLength(1);
});

test('an article from a blocked source offers to unblock it', async () => {
  const {user, store} = await openSheet([
    editPreferences({type: 'blockSource', sourceId: article.sourceId}),
  ]);

  await user.press(screen.getByLabelText('Unblock source'));

  expect(selectBlockedSourceIds(store.getState())).toEqual([]);
});

test('a failed share is reported', async () => {
  const {user, dependencies} = await openSheet();
  dependencies.sharing.shareLink.mockRejectedValue(new Error('no activity'));

  await user.press(screen.getByLabelText('Share'));

  expect(await screen.findByText(/couldn’t share/)).toBeOnTheScreen();
});
