import {captureScreen} from '../support/captureScreen';
import {
  createMember,
  launchSignedIn,
  openFromProfile,
  pickPhotos,
} from '../support/members';
import {expect, test} from '../support/test';

test('settings content', async ({devServices, page, phone}) => {
  await launchSignedIn(phone, await createMember(devServices));
  await openFromProfile(page, 'Settings');
  await page.getByRole('switch', {name: 'Match start'}).click();
  await expect(page.getByRole('switch', {name: 'Match result'})).toBeChecked();
  await captureScreen(page, 'settings-content');

  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-content-end');

  await page.getByRole('button', {name: 'Clear cache'}).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'settings-clear-cache');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Credits'}).click();
  await expect(page.getByRole('dialog', {name: 'Credits'})).toBeInViewport();
  await captureScreen(page, 'settings-credits');
});

test('settings notices', async ({page, phone}) => {
  await phone.launch({
    state: {push: {permission: 'denied'}, purchase: {isMemberAdFree: true}},
  });
  await openFromProfile(page, 'Settings');
  await captureScreen(page, 'settings-notifications-denied');

  await phone.setOffline(true);
  await page.getByRole('switch', {name: 'Use my location'}).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'settings-offline');
});

test('feedback', async ({page, phone}) => {
  const sendButton = page.getByRole('button', {name: 'Send', exact: true});
  await phone.launch();
  await openFromProfile(page, 'Settings', 'Send feedback');
  await captureScreen(page, 'feedback-empty');

  await sendButton.click();
  await captureScreen(page, 'feedback-invalid');

  await page
    .getByRole('textbox', {name: 'Your message'})
    .fill('Could you add the wheelchair draws? I’d love to follow them here.');
  await pickPhotos(page.getByRole('button', {name: 'Add a screenshot'}));
  await expect(page.getByLabel('Remove screenshot')).toBeVisible();
  await phone.setOffline(true);
  await captureScreen(page, 'feedback-offline');

  await phone.setOffline(false);
  await phone.setPending('/feedback');
  await sendButton.click();
  await captureScreen(page, 'feedback-sending');

  await page.getByText('That took too long').waitFor();
  await captureScreen(page, 'feedback-error');

  await phone.restoreRequests();
  await sendButton.click();
  await expect(page.getByText('Thank you!')).toBeVisible();
  await captureScreen(page, 'feedback-sent');
});
