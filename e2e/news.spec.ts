import type {Page} from '@playwright/test';
import type {
  Article,
  Cluster,
  FeedPage,
  SourceList,
} from '../src/data/api/generated/client';
import {
  fetchFeed,
  getCard,
  getCards,
  readHeadlines,
  scrollFeed,
  scrollToCard,
} from './support/newsFeed';
import {completeOnboarding} from './support/onboarding';
import {expect, test} from './support/test';

const FIRST_PAGE_URL_PATTERN = /\/api\/feed\?sort=top$/;
const THIRD_PAGE_INDEX = 60;

function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

async function openFullCoverage(page: Page, article: Article) {
  await scrollToCard(page, article);
  await getCard(page, article)
    .getByRole('button', {name: 'Full coverage'})
    .click();
}

async function selectAction(page: Page, article: Article, action: string) {
  await getCard(page, article)
    .getByRole('button', {name: 'More options'})
    .click();
  await getButton(page, action).click();
}

test('acceptance 1: followed topics rank above equally recent articles', async ({
  phone,
  page,
  api,
}) => {
  const topicIds = ['alexandra-eala', 'cristian-garin'];
  // Single articles only, so that neither coverage nor a newer report affects the order.
  const articles = (await fetchFeed(api)).filter(
    article => article.articleCount === 1,
  );
  const followed = topicIds.map(id =>
    articles.find(article => article.topicIds.includes(id))!,
  );
  // Each is at least as recent, and ranks directly above its counterpart without follows.
  const others = followed.map(article =>
    articles
      .slice(0, articles.indexOf(article))
      .findLast(
        other =>
          !followed.includes(other) && other.publishedAt >= article.publishedAt,
      )!,
  );
  await phone.launch({isFirstRun: true});

  await completeOnboarding(page, ['Alexandra Eala', 'Cristian Garín']);

  const lastArticle = articles.findLast(article => others.includes(article))!;
  const headlines = (await scrollToCard(page, lastArticle)).flat();
  followed.forEach(({title}, index) => {
    expect(headlines).toContain(title);
    expect(headlines.indexOf(title)).toBeLessThan(
      headlines.indexOf(others[index]!.title),
    );
  });
});

test('acceptance 2: Block source removes its items, and Undo restores them', async ({
  phone,
  page,
  api,
}) => {
  const article = (await fetchFeed(api))[0]!;
  const sourceCards = getCards(page).filter({hasText: article.source.name});
  await phone.launch();
  await expect(getCards(page).nth(3)).toBeAttached();
  const readFirstHeadlines = async () =>
    (await readHeadlines(page)).slice(0, 4);
  const headlines = await readFirstHeadlines();

  await phone.longPress(getCard(page, article));
  const refetch = page.waitForResponse(/\/api\/feed\?/);
  await getButton(page, 'Block source').click();
  await expect(sourceCards).toHaveCount(0);

  await (await refetch).finished();
  await phone.setPending('/feed');
  await getButton(page, 'Undo').click();
  await expect.poll(readFirstHeadlines).toEqual(headlines);
});

test('acceptance 3: the badge of a four-article story lists each under its source', async ({
  phone,
  page,
  api,
}) => {
  const article = (await fetchFeed(api)).find(
    ({articleCount}) => articleCount === 4,
  )!;
  const cluster: Cluster = await (
    await api.get(`/clusters/${article.clusterId}`)
  ).json();
  await phone.launch();

  await openFullCoverage(page, article);

  for (const {source, title} of cluster.articles) {
    const group = page.getByRole('group', {name: source.name, exact: true});
    await expect(group.getByRole('button', {name: title})).toBeVisible();
  }
  await expect(getCards(page)).toHaveCount(4);
});

test('acceptance 10: cached articles show and open under the Offline banner', async ({
  phone,
  page,
  api,
}) => {
  const article = (await fetchFeed(api))[0]!;
  await phone.launch();
  await phone.waitUntilStored('articleCache', article.id);

  await phone.setOffline(true);
  await phone.restart();

  await expect(
    page.getByRole('status').filter({hasText: 'Offline'}),
  ).toContainText(/showing stories from .*\d\d:\d\d/);
  await getCard(page, article).click();
  await expect(page.getByText(article.excerpt)).toBeVisible();
});

test('Full Coverage opens offline after it has been read', async ({
  phone,
  page,
  api,
}) => {
  const article = (await fetchFeed(api)).find(
    ({articleCount}) => articleCount === 3,
  )!;
  const cluster: Cluster = await (
    await api.get(`/clusters/${article.clusterId}`)
  ).json();
  const otherArticle = cluster.articles.find(({id}) => id !== article.id)!;
  await phone.launch();
  await openFullCoverage(page, article);
  await expect(page.getByText(/^3 articles/)).toBeVisible();
  await phone.setForeground(false);
  await phone.waitUntilStored('articleCache', otherArticle.id);

  await phone.setOffline(true);
  await phone.restart();
  await openFullCoverage(page, article);

  await expect(page.getByText(/^3 articles/)).toBeVisible();
});

test('endless scroll shows every story once, in order', async ({
  phone,
  page,
  api,
}) => {
  const response = page.waitForResponse(FIRST_PAGE_URL_PATTERN);
  await phone.launch();
  // The app's own cursor fixes the ranking time.
  const {items, nextCursor}: FeedPage = await (await response).json();
  const articles = [...items, ...(await fetchFeed(api, nextCursor))];
  const titles = articles.map(({title}) => title);

  const steps = await scrollToCard(page, articles.at(-1)!);

  expect([...new Set(steps.flat())].sort()).toEqual(titles.toSorted());
  for (const headlines of steps) {
    expect(headlines).toEqual(
      titles.filter(title => headlines.includes(title)),
    );
  }
});

test('endless scroll continues after a block on a later page', async ({
  phone,
  page,
  api,
}) => {
  const articles = await fetchFeed(api);
  const lastArticle = articles.at(-1)!;
  const blockedArticle = articles
    .slice(THIRD_PAGE_INDEX)
    .find(({sourceId}) => sourceId !== lastArticle.sourceId)!;
  await phone.launch();
  await scrollToCard(page, blockedArticle);
  const refetch = page.waitForResponse(FIRST_PAGE_URL_PATTERN);
  await selectAction(page, blockedArticle, 'Block source');
  await refetch;

  await scrollToCard(page, lastArticle);

  await expect(getCard(page, lastArticle)).toBeVisible();
});

test('a tap on the Home tab scrolls to the top, and another refreshes', async ({
  phone,
  page,
  api,
}) => {
  const leadCard = getCard(page, (await fetchFeed(api))[0]!);
  await phone.launch();
  await expect(leadCard).toBeVisible();
  await scrollFeed(page, 1500);
  await expect(leadCard).not.toBeInViewport();

  await phone.openTab('Home');
  await expect(page.getByTestId('news-feed')).toHaveJSProperty('scrollTop', 0);

  await phone.setError('/feed');
  await phone.openTab('Home');
  await expect(page.getByRole('alert')).toContainText('We couldn’t refresh');
  await expect(leadCard).toBeVisible();
});

test('the original page opens in the in-app browser', async ({
  phone,
  page,
  api,
}) => {
  const article = (await fetchFeed(api)).find(({kind}) => kind === 'article')!;
  await phone.launch();

  await getCard(page, article).click();
  await getButton(page, `Read on ${article.source.name}`).click();

  await expect(
    page.frameLocator('iframe').getByRole('heading', {name: article.title}),
  ).toBeVisible();
});

test('a saved story opens signed out and offline after a restart', async ({
  phone,
  page,
  api,
}) => {
  // The oldest article is not in the cache of Home.
  const article = (await fetchFeed(api)).at(-1)!;
  const link = `changeover://article/${article.id}`;
  await phone.launch({link});
  await getButton(page, 'Save for later').click();
  await phone.waitUntilStored('savedArticles', article.id);

  await phone.setOffline(true);
  await phone.restart();
  await phone.openLink(link);

  await expect(page.getByRole('heading', {name: article.title})).toBeVisible();
  await expect(getButton(page, 'Remove from Saved')).toBeVisible();
});

test('follows and blocks survive a restart', async ({phone, page, api}) => {
  const article = (await fetchFeed(api))[0]!;
  await phone.launch({isFirstRun: true});
  await completeOnboarding(page, ['Wimbledon']);
  await selectAction(page, article, 'Block source');
  await phone.waitUntilStored('preferences', article.sourceId);

  await phone.restart();

  await expect(page.getByRole('radio', {name: 'Wimbledon'})).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
  await expect(
    getCards(page).filter({hasText: article.source.name}),
  ).toHaveCount(0);
});

test('blocking every source leads to the Blocked tab', async ({
  phone,
  page,
  api,
}) => {
  const sources: SourceList = await (await api.get('/sources')).json();
  const blockedSourceIds = sources.items.map(({id}) => id);
  await phone.launch({state: {preferences: {blockedSourceIds}}});

  await getButton(page, 'Review blocked sources').click();

  await expect(
    page.getByRole('tab', {name: 'Blocked', selected: true}),
  ).toBeVisible();
});
