import type {Locator, Page} from '@playwright/test';
import type {FakeStoreOutcome} from '../../dev/fakes/FakeBilling';
import {PREVIEW_URL} from './environment';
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

/** Scrolls the current list, which mounts only the rows near the screen. */
export async function scrollUntilVisible(page: Page, locator: Locator) {
  await page.mouse.move(180, 480);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await locator.scrollIntoViewIfNeeded({timeout: 500});
  }).toPass({intervals: [0]});
}

export async function openPaywallFromAd(page: Page) {
  await scrollUntilVisible(page, getAdCards(page).first());
  await getAdCards(page).first().click();
}
