import {captureScreen} from '../support/captureScreen';
import {selectTopic} from '../support/onboarding';
import {expect, test} from '../support/test';

test('onboarding content', async ({page, phone}) => {
  await phone.launch({isFirstRun: true});
  await expect(page.getByRole('checkbox', {name: 'Wimbledon'})).toBeVisible();
  await captureScreen(page, 'onboarding-initial');

  for (const name of ['Iga Świątek', 'Jannik Sinner', 'Australian Open']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await captureScreen(page, 'onboarding-content');

  await page.getByRole('searchbox').fill('ale');
  await expect(
    page.getByRole('checkbox', {name: 'Alexander Zverev'}),
  ).toBeVisible();
  await captureScreen(page, 'onboarding-search');

  await selectTopic(page, 'Alejandro Davidovich Fokina');
  await page.getByRole('button', {name: 'Show more'}).first().click();
  await captureScreen(page, 'onboarding-expanded');

  await page.getByRole('button', {name: 'Continue with 4'}).click();
  await captureScreen(page, 'onboarding-notifications');
});

test('onboarding states', async ({page, phone}) => {
  await phone.setPending('/topics');
  await phone.launch({isFirstRun: true});
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'onboarding-loading');

  await phone.setError('/topics');
  await phone.restart();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'onboarding-error');

  await phone.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'onboarding-offline');

  await phone.restoreRequests();
  await phone.setOffline(false);
  await page.getByRole('searchbox').fill('pickleball');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'onboarding-no-results');
});
