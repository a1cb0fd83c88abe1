import type {APIRequestContext, Page} from '@playwright/test';
import type {Article, FeedPage} from '../../src/data/api/generated/client';
import {expect} from './test';

/** Every card of the ranked feed from `startCursor` on, without follows or blocks, in order. */
export async function fetchFeed(
  api: APIRequestContext,
  startCursor: string | null = null,
) {
  const articles: Article[] = [];
  let cursor = startCursor;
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
export async function scrollFeed(page: Page, distance: number) {
  await page.getByTestId('news-feed').evaluate(async (list, offset) => {
    list.scrollTop += offset;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, distance);
}

/**
 * Scrolls Home down to `article`, and returns the headlines rendered at each step. Recycling can
 * drop a card outside the viewport from one step and render it again in the next.
 */
export async function scrollToCard(page: Page, article: Article) {
  const steps: string[][] = [];
  await expect(async () => {
    const headlines = await readHeadlines(page);
    steps.push(headlines);
    // A step never passes the last rendered card, so a slow render cannot skip one.
    const isRendered = headlines.includes(article.title);
    const title = isRendered ? article.title : headlines.at(-1)!;
    await getCard(page, {title}).scrollIntoViewIfNeeded({timeout: 1000});
    expect(headlines).toContain(article.title);
  }).toPass({intervals: [50]});
  return steps;
}
