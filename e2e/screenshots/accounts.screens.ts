import {captureScreen} from '../support/captureScreen';
import {
  createEmail,
  createMember,
  launchSignedIn,
  openFromProfile,
  pickPhotos,
  readSignInCode,
  requestSignInCode,
  revokeSession,
} from '../support/members';
import {expect, test} from '../support/test';

test('sign-in steps', async ({devServices, page, phone}) => {
  const email = createEmail();
  await phone.launch();
  await openFromProfile(page, 'Sign in');
  await captureScreen(page, 'sign-in-email');

  const codeField = await requestSignInCode(page, email);
  const code = await readSignInCode(devServices, email);
  await codeField.fill('482');
  await captureScreen(page, 'sign-in-code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('4 attempts left')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await codeField.fill(code);
  const nameField = page.getByRole('textbox', {name: 'Display name'});
  await expect(nameField).toBeVisible();
  await captureScreen(page, 'sign-in-name');

  await nameField.fill((await createMember(devServices)).displayName);
  await nameField.press('Enter');
  await expect(page.getByText('That name is taken')).toBeVisible();
  await captureScreen(page, 'sign-in-name-error');
});

test('sign-in failures', async ({api, devServices, page, phone}) => {
  const member = await createMember(devServices);
  await revokeSession(api, member);
  await launchSignedIn(phone, member);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-session-expired');

  await phone.setOffline(true);
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByRole('alert')).toContainText('We can’t reach');
  await captureScreen(page, 'sign-in-offline');

  await phone.setOffline(false);
  const pastTime = new Date(0).toISOString();
  await phone.setResponse('/auth/request', {
    expiresAt: pastTime,
    resendAt: pastTime,
  });
  await requestSignInCode(page, member.email);
  await captureScreen(page, 'sign-in-code-expired');
});

test('edit profile', async ({devServices, page, phone}) => {
  await launchSignedIn(phone, await createMember(devServices));
  await openFromProfile(page, 'Edit profile');
  await captureScreen(page, 'edit-profile-content');

  await pickPhotos(page.getByRole('button', {name: 'Add photo'}));
  await expect(page.getByText('Remove photo')).toBeVisible();
  await page.getByRole('textbox', {name: 'Display name'}).fill('kim!');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Use letters, numbers')).toBeVisible();
  await captureScreen(page, 'edit-profile-error');

  await phone.setOffline(true);
  await captureScreen(page, 'edit-profile-offline');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'edit-profile-discard');
});

test('delete account', async ({api, devServices, page, phone}) => {
  const member = await createMember(devServices);
  await launchSignedIn(phone, member);
  await openFromProfile(page, 'Settings', 'Delete my account and data');
  await captureScreen(page, 'delete-account-content');

  await page.getByRole('checkbox').click();
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'delete-account-confirm');

  await phone.setOffline(true);
  await page.getByRole('button', {name: 'Delete for good'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'delete-account-offline');

  await revokeSession(api, member);
  await phone.setOffline(false);
  await page.getByText('Sign in to delete your account.').waitFor();
  await captureScreen(page, 'delete-account-signed-out');
});
