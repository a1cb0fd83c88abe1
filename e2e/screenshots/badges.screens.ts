import {captureScreen} from '../support/captureScreen';
import {
  createMember,
  createSession,
  launchSignedIn,
  openFromProfile,
  revokeSession,
} from '../support/members';
import {test} from '../support/test';

test('Badges', async ({devServices, page, phone}) => {
  await launchSignedIn(
    phone,
    await createSession(devServices, 'member@example.com'),
  );
  await openFromProfile(page, 'See all');
  await captureScreen(page, 'badges-content');

  await page.getByText('Reputation never drops').scrollIntoViewIfNeeded();
  await captureScreen(page, 'badges-points');
});

test('Badges without a response', async ({api, devServices, page, phone}) => {
  const member = await createMember(devServices);
  const retryButton = page.getByRole('button', {name: 'Retry'});
  await launchSignedIn(phone, member);
  await openFromProfile(page, 'See all');

  // The scene requests the badges only once the session, and so the stored profile, is gone.
  await phone.setError('/members/*');
  await revokeSession(api, member);
  await phone.setForeground(false);
  await phone.setForeground(true);
  await page.getByRole('button', {name: 'Close'}).click();
  await retryButton.waitFor();
  await captureScreen(page, 'badges-error');

  await phone.setOffline(true);
  await page.getByRole('heading', {name: 'You’re offline'}).waitFor();
  await captureScreen(page, 'badges-offline');

  await phone.setPending('/members/*');
  await phone.setOffline(false);
  await retryButton.waitFor({state: 'hidden'});
  await captureScreen(page, 'badges-loading');
});
