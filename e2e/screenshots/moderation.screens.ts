import {captureScreen} from '../support/captureScreen';
import {
  createSession,
  launchSignedIn,
  openFromProfile,
} from '../support/members';
import {expect, test} from '../support/test';

test.beforeEach(async ({devServices, phone}) => {
  await launchSignedIn(
    phone,
    await createSession(devServices, 'moderator@example.com'),
  );
});

test('Moderation queue', async ({page, phone}) => {
  const actionButton = page.getByRole('button', {name: 'Take action'}).first();
  await openFromProfile(page);
  await page.getByRole('progressbar').first().waitFor({state: 'hidden'});
  await captureScreen(page, 'profile-moderator');

  await page.getByRole('button', {name: 'Moderation queue'}).click();
  await page.getByRole('button', {name: 'Dismiss'}).first().waitFor();
  await captureScreen(page, 'moderation-content');

  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(actionButton).toBeInViewport({timeout: 300, ratio: 1});
  }).toPass({intervals: [0]});
  await captureScreen(page, 'moderation-profile-report');

  await actionButton.click();
  await page.getByRole('button', {name: 'Reset name'}).click();
  await expect(
    page.getByRole('dialog', {name: 'Reset this name?'}),
  ).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'moderation-reset-name');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('tab', {name: 'Hidden'}).click();
  await page.getByRole('button', {name: 'Restore'}).first().waitFor();
  await captureScreen(page, 'moderation-hidden');

  await phone.setOffline(true);
  await page.getByText('decisions are paused').waitFor();
  await captureScreen(page, 'moderation-offline');
});

test('Moderation queue without items', async ({page, phone}) => {
  await phone.setResponse('/moderation/queue', {items: [], nextCursor: null});
  await openFromProfile(page, 'Moderation queue');
  await page.getByText('All clear').waitFor();
  await captureScreen(page, 'moderation-empty');

  await phone.setError('/moderation/hidden');
  await page.getByRole('button', {name: 'See hidden items'}).click();
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'moderation-error');

  await phone.setPending('/moderation/hidden');
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'moderation-loading');

  await phone.setError('/moderation/queue', 403);
  await page.getByRole('tab', {name: 'Reported'}).click();
  await page.getByText('For moderators only').waitFor();
  await captureScreen(page, 'moderation-forbidden');
});
