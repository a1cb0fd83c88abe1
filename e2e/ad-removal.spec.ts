import type {APIRequestContext, Page} from '@playwright/test';
import {DESKTOP_VIEWPORT} from './support/devPanel';
import {
  closeSettings,
  createMember,
  launchSignedIn,
  openFromProfile,
} from './support/members';
import {fetchFeed, scrollToCard} from './support/newsFeed';
import {
  getAdCards,
  getPurchaseButton,
  openPaywallFromAd,
  scrollToAd,
} from './support/purchases';
import {completeOnboarding} from './support/onboarding';
import {expect, test} from './support/test';

// The first ad comes directly before this item.
const ITEM_AFTER_AD_INDEX = 8;

async function purchaseAdRemoval(page: Page) {
  await openPaywallFromAd(page);
  await getPurchaseButton(page).click();
  await expect(page.getByText('Purchase complete')).toBeVisible();
}

async function expectFeedWithoutAds(page: Page, api: APIRequestContext) {
  const articles = await fetchFeed(api);
  await scrollToCard(page, articles[ITEM_AFTER_AD_INDEX]!);
  await expect(getAdCards(page)).toHaveCount(0);
}

test('acceptance 11: Restore in Settings removes the ads after a reinstall', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await purchaseAdRemoval(page);
  await phone.reinstall();
  await completeOnboarding(page, ['Jannik Sinner']);
  await scrollToAd(page);

  await openFromProfile(page, 'Settings', 'Restore purchase');
  await expect(page.getByText('You’re a supporter')).toBeVisible();
  await closeSettings(page);

  // Home is still scrolled to where the ad was.
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(getAdCards(page)).toHaveCount(0);
});

test('a purchase interrupted before verification completes at the next launch', async ({
  page,
  phone,
  api,
}) => {
  await phone.launch();
  await phone.setError('/purchases/verify', 503);
  await openPaywallFromAd(page);
  await getPurchaseButton(page).click();
  await expect(page.getByText('Almost there')).toBeVisible();

  await phone.restoreRequests();
  await phone.restart();

  await expectFeedWithoutAds(page, api);
});

test('a member’s purchase removes the ads on a second phone', async ({
  page,
  phone,
  createPhone,
  api,
  devServices,
}) => {
  const member = await createMember(devServices);
  await launchSignedIn(phone, member);
  await purchaseAdRemoval(page);

  const secondPhone = await createPhone();
  await launchSignedIn(secondPhone, member);

  await expectFeedWithoutAds(secondPhone.page, api);
});

test.describe('with the development panel', () => {
  test.use({viewport: DESKTOP_VIEWPORT});

  test('an approved pending payment completes the purchase', async ({
    page,
    phone,
  }) => {
    await phone.launch();
    await page.getByRole('radio', {name: 'pending'}).click();
    await openPaywallFromAd(page);
    await getPurchaseButton(page).click();
    await expect(page.getByText('Waiting for your payment')).toBeVisible();

    await page.getByRole('button', {name: 'Approve', exact: true}).click();

    await expect(page.getByText('Purchase complete')).toBeVisible();
  });

  test('a refund restores the ads', async ({page, phone}) => {
    await phone.launch();
    await purchaseAdRemoval(page);
    await page.getByRole('button', {name: 'Done'}).click();

    await page.getByRole('button', {name: 'Refund', exact: true}).click();

    await expect(getAdCards(page).first()).toBeVisible();
  });
});
