import type {Page} from '@playwright/test';
import type {SourceList} from '../../src/data/api/generated/client';
import {captureScreen} from '../support/captureScreen';
import {fetchFeed, getCard, getCards, scrollToCard} from '../support/newsFeed';
import {expect, test} from '../support/test';

const state = {
  preferences: {followedTopicIds: ['iga-swiatek', 'australian-open']},
};

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', {name}).first().click();
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}

async function captureLoading(page: Page, name: string) {
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, name);
}

test('home content', async ({phone, page, api}) => {
  const articles = await fetchFeed(api);
  await phone.launch({state});
  await captureWithText(page, articles[0]!.title, 'news-feed-content');

  await pressButton(page, 'More options');
  await captureWithText(page, 'Block source', 'news-feed-actions');
  await pressButton(page, 'Block source');
  await pressButton(page, 'Undo');

  await scrollToCard(page, articles[8]!);
  await captureScreen(page, 'news-feed-scrolled');
});

test('home without images', async ({phone, page, api}) => {
  const items = (await fetchFeed(api)).map(article => ({
    ...article,
    imageUrl: null,
  }));
  await phone.setResponse('/feed', {items: items.slice(3), nextCursor: null});
  await phone.launch({state});
  await scrollToCard(page, items[12]!);

  await phone.setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await phone.setResponse('/feed', {items: items.slice(2), nextCursor: null});
  await phone.setOffline(false);
  await captureWithText(page, 'New stories', 'news-feed-new-stories');
});

test('home states', async ({phone, page}) => {
  await phone.setPending('/feed');
  await phone.launch({state});
  await captureLoading(page, 'news-feed-loading');

  await phone.setError('/feed');
  await phone.restart();
  await captureWithText(page, 'That didn’t load', 'news-feed-error');

  await phone.setResponse('/feed', {items: [], nextCursor: null});
  await pressButton(page, 'Retry');
  await captureWithText(page, 'No stories yet', 'news-feed-empty');

  await phone.restoreRequests();
  await pressButton(page, 'Refresh');
  await phone.waitUntilStored('articleCache', 'clusterId');
  await phone.setError('/feed');
  await phone.restart();
  await captureWithText(page, 'Can’t update', 'news-feed-outdated');

  await phone.restoreRequests();
  await phone.setOffline(true);
  await phone.restart();
  await captureWithText(page, 'showing stories', 'news-feed-offline');
});

test('home with every source blocked', async ({phone, page, api}) => {
  const sources: SourceList = await (await api.get('/sources')).json();
  const blockedSourceIds = sources.items.slice(1).map(({id}) => id);
  await phone.launch({state: {preferences: {blockedSourceIds}}});
  await pressButton(page, 'More options');
  await pressButton(page, 'Block source');
  await captureWithText(page, 'blocked every source', 'news-feed-all-blocked');
});

test('article content', async ({phone, page, api}) => {
  const articles = await fetchFeed(api);
  const video = articles.find(({kind}) => kind === 'video')!;
  await phone.launch({link: `changeover://article/${articles[0]!.id}`});
  await captureWithText(page, 'More on', 'article-content');

  await getCards(page).nth(1).scrollIntoViewIfNeeded();
  await captureScreen(page, 'article-related');

  await phone.openLink(`changeover://article/${video.id}`);
  await captureWithText(page, 'Watch on', 'article-video');
});

test('article states', async ({phone, page, api}) => {
  const articles = await fetchFeed(api);
  const openArticle = (index: number) =>
    phone.openLink(`changeover://article/${articles.at(index)!.id}`);
  await phone.launch();
  await phone.waitUntilStored('articleCache', 'clusterId');

  await phone.setPending('/articles/*');
  await openArticle(-1);
  await captureLoading(page, 'article-loading');

  await phone.setError('/articles/*');
  await openArticle(-2);
  await captureWithText(page, 'That didn’t load', 'article-error');

  await phone.setError('/articles/*', 404);
  await pressButton(page, 'Retry');
  await captureWithText(page, 'This story is gone', 'article-not-found');

  await phone.restoreRequests();
  await phone.setOffline(true);
  await openArticle(1);
  await captureWithText(page, 'More stories', 'article-offline');
});

test('full coverage', async ({phone, page, api}) => {
  const articles = (await fetchFeed(api)).filter(
    ({articleCount}) => articleCount > 1,
  );
  const openCoverage = (index: number) =>
    getCard(page, articles[index]!)
      .getByRole('button', {name: 'Full coverage'})
      .click();
  await phone.launch();

  await phone.setPending('/clusters/*');
  await openCoverage(1);
  await captureLoading(page, 'full-coverage-loading');

  await phone.setResponse('/clusters/*', {articles: []});
  await phone.restart();
  await openCoverage(1);
  await captureWithText(page, 'This story is hidden', 'full-coverage-empty');

  await pressButton(page, 'Back');
  await phone.setError('/clusters/*');
  await openCoverage(0);
  await captureWithText(page, 'That didn’t load', 'full-coverage-error');

  await phone.restoreRequests();
  await phone.setOffline(true);
  await captureWithText(page, 'You’re offline', 'full-coverage-offline');

  await phone.setOffline(false);
  await captureWithText(page, 'first reported', 'full-coverage-content');
});

test('browser', async ({phone, page, api}) => {
  const article = (await fetchFeed(api)).find(({kind}) => kind === 'article')!;
  await phone.launch({link: `changeover://article/${article.id}`});

  await page.route(article.url, () => {});
  await pressButton(page, 'Read on');
  await captureLoading(page, 'browser-loading');

  await phone.setOffline(true);
  await captureWithText(page, 'You’re offline', 'browser-offline');

  await phone.restoreRequests();
  await phone.setOffline(false);
  await expect(
    page.frameLocator('iframe').getByRole('heading').first(),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'browser-content');
});
