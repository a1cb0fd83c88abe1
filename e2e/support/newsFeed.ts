import type {APIRequestContext, Page} from '@playwright/test';
import type {Article, FeedPage} from '../../src/data/api/generated/client';
import {expect} from './test';

const SCROLL_STEP = 600;

/** Every card of the ranked feed without follows or blocks, in order. */
export async function fetchFeed(api: APIRequestContext) {
  const articles: Article[] = [];
  let cursor: string | null = null;
  do {
    const response = await api.get('/feed', {
      params: {limit: 100, ...(cursor && {cursor})},
    });
    const feedPage: FeedPage = await response.json();
    articles.push(...feedPage.items);
    cursor = feedPage.nextCursor;
  } while (cursor);
  return articles;
}

export function getCards(page: Page) {
  return page.getByRole('article');
}

export function getCard(page: Page, {title}: Pick<Article, 'title'>) {
  return getCards(page).filter({hasText: title});
}

/** The headlines of the rendered cards from top to bottom. Recycling changes their DOM order. */
export async function readHeadlines(page: Page) {
  await expect(getCards(page).first()).toBeVisible();
  return getCards(page).evaluateAll(cards =>
    cards
      .sort(
        (first, second) =>
          first.getBoundingClientRect().y - second.getBoundingClientRect().y,
      )
      .map(card =>
        card.querySelector('button')!.ariaLabel!.replace(/^Video: /, ''),
      ),
  );
}

/** Scrolls Home by `distance`, and waits until the list has handled the scroll event. */
export async function scrollFeed(page: Page, distance = SCROLL_STEP) {
  await page.getByTestId('news-feed').evaluate(async (list, offset) => {
    list.scrollTop += offset;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, distance);
}

/** Scrolls Home down to `article`, and returns the headlines rendered at each step. */
export async function scrollToCard(page: Page, article: Article) {
  const steps: string[][] = [];
  await expect(async () => {
    const headlines = await readHeadlines(page);
    steps.push(headlines);
    if (!headlines.includes(article.title)) {
      await scrollFeed(page);
    }
    expect(headlines).toContain(article.title);
  }).toPass({intervals: [50]});
  await getCard(page, article).scrollIntoViewIfNeeded();
  return steps;
}
