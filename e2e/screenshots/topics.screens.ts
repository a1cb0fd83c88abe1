import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/test';

const preferences = {
  followedTopicIds: [
    'iga-swiatek',
    'alejandro-davidovich-fokina',
    'australian-open',
    'womens-tour',
  ],
  blockedTopicIds: ['betting', 'alexander-zverev'],
  blockedSourceIds: ['court-report'],
};

test('topics content', async ({page, phone}) => {
  await phone.launch({state: {preferences}});
  await phone.openTab('Topics');
  await expect(page.getByRole('heading', {name: 'Suggested'})).toBeVisible();
  await captureScreen(page, 'topics-following');

  await phone.openTab('Blocked');
  await expect(
    page.getByRole('button', {name: 'Unblock Betting'}),
  ).toBeVisible();
  await captureScreen(page, 'topics-blocked');

  await phone.openTab('Discover');
  for (const [category, buttonName] of [
    ['Players', 'Follow Jannik Sinner'],
    ['Tournaments', 'Follow Wimbledon'],
    ['Themes', 'Follow Injuries'],
    ['Sources', 'Unblock Court Report'],
  ] as const) {
    await page.getByRole('radio', {name: category}).click();
    await expect(page.getByRole('button', {name: buttonName})).toBeVisible();
    await captureScreen(page, `topics-discover-${category.toLowerCase()}`);
  }

  await page.getByRole('searchbox').fill('tour');
  const moreButton = page.getByRole('button', {
    name: 'More options for ATP Finals',
  });
  await expect(moreButton).toBeVisible();
  await captureScreen(page, 'topics-search');

  await moreButton.click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'topics-sheet');
});

test('topics empty states', async ({page, phone}) => {
  await phone.launch();
  await phone.openTab('Topics');
  await expect(page.getByRole('heading', {name: 'Suggested'})).toBeVisible();
  await captureScreen(page, 'topics-following-empty');

  await phone.openTab('Blocked');
  await captureScreen(page, 'topics-blocked-empty');

  await phone.openTab('Discover');
  await page.getByRole('searchbox').fill('pickleball');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'topics-no-results');
});

test('topics request states', async ({page, phone}) => {
  await phone.launch({state: {preferences}});
  await phone.openTab('Topics');
  await expect(page.getByRole('heading', {name: 'Suggested'})).toBeVisible();

  await phone.setPending('/topics');
  await phone.openTab('Discover');
  await captureScreen(page, 'topics-loading');

  await phone.setError('/topics');
  await page.getByRole('radio', {name: 'Tournaments'}).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'topics-error');

  await phone.setOffline(true);
  await expect(
    page.getByRole('heading', {name: 'You’re offline'}),
  ).toBeVisible();
  await captureScreen(page, 'topics-offline-discover');

  await phone.openTab('Following');
  await captureScreen(page, 'topics-offline-following');
});
