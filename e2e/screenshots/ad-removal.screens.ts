import type {Page} from '@playwright/test';
import {captureScreen} from '../support/captureScreen';
import {
  getAdCards,
  getPurchaseButton,
  openPaywallFromAd,
  scrollToAd,
  setStoreOutcome,
} from '../support/purchases';
import {expect, test} from '../support/test';

async function captureState(page: Page, state: string, expectedText: string) {
  await expect(page.getByText(expectedText, {exact: true})).toBeVisible();
  await captureScreen(page, `ad-removal-${state}`);
}

test.beforeEach(({phone}) => phone.launch());

test('ad card', async ({page}) => {
  await scrollToAd(page);
  await expect(getAdCards(page).first()).toBeInViewport();
  await captureScreen(page, 'ad-card');
});

test('before a purchase', async ({page, phone}) => {
  await openPaywallFromAd(page);
  await captureState(page, 'offer', '£3.99');

  await page.getByRole('button', {name: 'Restore purchase'}).click();
  await captureState(page, 'nothing-to-restore', 'Nothing to restore');

  await setStoreOutcome(page, 'cancelled');
  await getPurchaseButton(page).click();
  await captureState(page, 'cancelled', 'Cancelled');

  await setStoreOutcome(page, 'failed');
  await getPurchaseButton(page).click();
  await captureState(page, 'failed', 'That didn’t go through');

  await phone.setOffline(true);
  await captureState(page, 'offline', 'You’re offline');
});

test('without a price', async ({page}) => {
  await setStoreOutcome(page, 'unavailable');
  await openPaywallFromAd(page);
  await captureState(page, 'unavailable', 'Not available right now');

  await setStoreOutcome(page, 'unresponsive');
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureState(page, 'loading', 'One-time purchase');
});

test('pending payment', async ({page}) => {
  await setStoreOutcome(page, 'pending');
  await openPaywallFromAd(page);
  await getPurchaseButton(page).click();
  await captureState(page, 'pending', 'Waiting for your payment');
});

test('purchase in progress', async ({page, phone}) => {
  await phone.setPending('/purchases/verify');
  await openPaywallFromAd(page);
  await getPurchaseButton(page).click();
  await captureState(page, 'purchasing', 'Completing purchase…');
});

test('after a purchase', async ({page, phone, createPhone}) => {
  await phone.setError('/purchases/verify', 503);
  await openPaywallFromAd(page);
  await getPurchaseButton(page).click();
  await captureState(page, 'unverified', 'Almost there');

  await phone.restoreRequests();
  await page.getByRole('button', {name: 'Confirm purchase'}).click();
  await captureState(page, 'purchased', 'Purchase complete');

  const secondPhone = await createPhone();
  await secondPhone.page.context().addCookies(await page.context().cookies());
  await secondPhone.launch();
  await openPaywallFromAd(secondPhone.page);
  await secondPhone.page
    .getByRole('button', {name: 'Restore purchase'})
    .click();
  await captureState(secondPhone.page, 'restored', 'Purchase restored');
});
