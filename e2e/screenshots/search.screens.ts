import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/test';

test.beforeEach(async ({page, phone}) => {
  await phone.launch({
    state: {
      preferences: {followedTopicIds: ['iga-swiatek', 'australian-open']},
      recentSearches: {texts: ['Alcaraz serve', 'Wimbledon']},
    },
  });
  await page.getByRole('button', {name: 'Search', exact: true}).click();
  await expect(page.getByRole('heading', {name: 'Suggested'})).toBeVisible();
});

test('search content', async ({page}) => {
  await captureScreen(page, 'search-suggestions');

  await page.getByRole('searchbox').fill('sinner');
  await expect(page.getByRole('heading', {name: 'Stories'})).toBeVisible();
  await captureScreen(page, 'search-content');

  await page.getByRole('radio', {name: 'Videos'}).click();
  await captureScreen(page, 'search-videos');

  await page.getByRole('radio', {name: 'Tournaments'}).click();
  await captureScreen(page, 'search-empty-filter');
});

test('search states', async ({page, phone}) => {
  await page.getByRole('searchbox').fill('quidditch');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await phone.setError('/search');
  await page.getByRole('searchbox').fill('gauff');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'search-error');

  await phone.setOffline(true);
  await expect(
    page.getByRole('heading', {name: 'You’re offline'}),
  ).toBeVisible();
  await captureScreen(page, 'search-offline');

  await phone.setPending('/search');
  await phone.setOffline(false);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');
});
