import type {Page} from '@playwright/test';
import type {FakeStoreOutcome} from '../../dev/fakes/FakeBilling';
import {PREVIEW_URL} from './environment';
import {scrollFeed} from './newsFeed';
import {expect} from './test';

const SCROLL_DISTANCE = 400;

export function setStoreOutcome(page: Page, outcome: FakeStoreOutcome) {
  return page
    .context()
    .addCookies([
      {name: 'fake-store-outcome', value: outcome, url: PREVIEW_URL},
    ]);
}

export function getAdCards(page: Page) {
  return page.getByRole('button', {name: /^Ad: /});
}

export function getPurchaseButton(page: Page) {
  return page.getByRole('button', {name: 'Remove ads for £3.99'});
}

/** Scrolls Home, which mounts only the rows near the screen, to its first ad. */
export async function scrollToAd(page: Page) {
  const adCard = getAdCards(page).first();
  await expect(async () => {
    await scrollFeed(page, SCROLL_DISTANCE);
    expect(await adCard.isVisible()).toBe(true);
  }).toPass({intervals: [50]});
  await adCard.evaluate(card => card.scrollIntoView({block: 'center'}));
}

export async function openPaywallFromAd(page: Page) {
  await scrollToAd(page);
  await getAdCards(page).first().click();
}
