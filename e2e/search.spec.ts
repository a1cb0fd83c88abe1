import type {Page} from '@playwright/test';
import type {SearchResults} from '../src/data/api/generated/client';
import {expect, test} from './support/test';

async function openSearch(page: Page) {
  await page.getByRole('button', {name: 'Search', exact: true}).click();
}

/** Lists every story for `text`, and returns the response that the app received. */
async function searchArticles(page: Page, text: string) {
  const response = page.waitForResponse(
    candidate => new URL(candidate.url()).searchParams.get('q') === text,
  );
  await page.getByRole('searchbox').clear();
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('radio', {name: 'Stories'}).click();
  const {articles}: SearchResults = await (await response).json();
  await expect(page.getByRole('article')).toHaveCount(articles.length);
  return articles;
}

test('"Swiatek" and "Świątek" find the same articles', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await openSearch(page);
  const articles = await searchArticles(page, 'Swiatek');
  const titles = articles.map(article => article.title);
  expect(titles).toContainEqual(expect.stringContaining('Świątek'));

  await searchArticles(page, 'Świątek');

  await expect(page.getByRole('article')).toHaveCount(titles.length);
  await expect(page.getByRole('article')).toContainText(titles);
});

test('a player appears before the name is complete', async ({page, phone}) => {
  await phone.launch();
  await openSearch(page);

  await page.getByRole('searchbox').pressSequentially('djok');

  await expect(
    page.getByRole('button', {name: 'Follow Novak Djokovic'}),
  ).toBeVisible();
});

test('blocking a source removes its results', async ({page, phone}) => {
  await phone.launch();
  await openSearch(page);
  const {title, source} = (await searchArticles(page, 'Sinner'))[0]!;
  const sourceRows = page.getByRole('article').filter({hasText: source.name});
  await expect(sourceRows).not.toHaveCount(0);

  await phone.longPress(page.getByRole('button', {name: title, exact: true}));
  await page.getByRole('button', {name: 'Block source'}).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(sourceRows).toHaveCount(0);
});

test('a blocked topic has no results', async ({page, phone}) => {
  await phone.launch({
    state: {preferences: {blockedTopicIds: ['iga-swiatek']}},
  });
  await openSearch(page);

  await page.getByRole('searchbox').fill('Swiatek');

  await expect(page.getByText('No results')).toBeVisible();
});

test('a recent search survives a restart', async ({page, phone}) => {
  await phone.launch();
  await openSearch(page);
  await page.getByRole('searchbox').fill('Gauff');
  await page.getByRole('searchbox').press('Enter');
  const followButton = page.getByRole('button', {name: 'Follow Coco Gauff'});
  await expect(followButton).toBeVisible();

  await phone.restart();
  await openSearch(page);
  await page.getByRole('button', {name: 'Search for “Gauff”'}).click();

  await expect(followButton).toBeVisible();
});
