import {completeOnboarding, selectTopic} from './support/onboarding';
import {expect, test} from './support/test';

test('the selected topics are still followed after a restart', async ({
  page,
  phone,
}) => {
  await phone.launch({isFirstRun: true});
  await completeOnboarding(page, ['Iga Świątek', 'Wimbledon']);
  await expect(page.getByRole('article').first()).toBeVisible();

  await phone.restart();
  await phone.openTab('Topics');

  await expect(
    page.getByRole('button', {name: 'Following Iga Świątek'}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Following Wimbledon'}),
  ).toBeVisible();
});

test('a player selected in search joins the grid', async ({page, phone}) => {
  await phone.launch({isFirstRun: true});

  await selectTopic(page, 'Casper Ruud');

  await expect(
    page.getByRole('checkbox', {name: 'Casper Ruud', checked: true}),
  ).toBeInViewport();
});

test('allowing notifications leads to Home', async ({page, phone}) => {
  await phone.launch({isFirstRun: true});
  await page.getByRole('checkbox', {name: 'Wimbledon'}).click();
  await page.getByRole('button', {name: 'Continue with 1'}).click();

  await page.getByRole('button', {name: 'Allow notifications'}).click();

  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});
