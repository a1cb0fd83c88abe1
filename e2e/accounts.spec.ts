import type {Page} from '@playwright/test';
import {
  createDisplayName,
  createEmail,
  createMember,
  createSession,
  launchSignedIn,
  openFromProfile,
  pickPhotos,
  readSignInCode,
  requestSignInCode,
  revokeSession,
  signInThroughScreens,
} from './support/members';
import {expect, test} from './support/test';

async function confirmDeletion(page: Page) {
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await page.getByRole('button', {name: 'Delete for good'}).click();
}

test('a reader signs up with an emailed code and stays signed in', async ({
  devServices,
  page,
  phone,
}) => {
  const displayName = createDisplayName();
  await phone.launch();
  await openFromProfile(page, 'Sign in');

  await signInThroughScreens(page, devServices, createEmail(), displayName);
  await expect(page.getByText(displayName)).toBeVisible();
  await phone.restart();
  await openFromProfile(page);

  await expect(page.getByText(displayName)).toBeVisible();
});

test('a wrong code shows the attempts left, and a pasted one signs in', async ({
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  await phone.launch();
  await openFromProfile(page, 'Sign in');
  const codeField = await requestSignInCode(page, member.email);
  const code = await readSignInCode(devServices, member.email);

  await codeField.pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('4 attempts left')).toBeVisible();
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText(member.displayName)).toBeVisible();
});

test('a revoked token opens the prompt at launch, above a working Home', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  await revokeSession(api, member);

  await launchSignedIn(phone, member);

  await expect(page.getByText('Please sign in again')).toBeVisible();
  await page.getByRole('button', {name: 'Close'}).click();
  await expect(page.getByText(/\d sources/).first()).toBeVisible();
});

test('a revoked token returns to the prompt and keeps the draft', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  await launchSignedIn(phone, member);
  await openFromProfile(page, 'Settings', 'Send feedback');
  const messageField = page.getByRole('textbox', {name: 'Your message'});
  await messageField.fill('Please add wheelchair tennis.');
  await revokeSession(api, member);

  await page.getByRole('button', {name: 'Send', exact: true}).click();
  await signInThroughScreens(page, devServices, member.email);

  await expect(messageField).toHaveValue('Please add wheelchair tennis.');
});

test('a member changes their name and photo', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const displayName = createDisplayName();
  await launchSignedIn(phone, member);
  await openFromProfile(page, 'Edit profile');

  await pickPhotos(page.getByRole('button', {name: 'Add photo'}));
  await page.getByRole('textbox', {name: 'Display name'}).fill(displayName);
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText(displayName)).toBeVisible();
  const {avatarUrl} = await (
    await api.get('/me', {headers: member.headers})
  ).json();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await expect(page.locator(`img[src="${avatarUrl}"]:visible`)).toBeVisible();
  expect((await api.get(avatarUrl)).headers()['content-type']).toBe(
    'image/jpeg',
  );
});

test('a name that is taken is refused', async ({devServices, page, phone}) => {
  const {displayName} = await createMember(devServices);
  await launchSignedIn(phone, await createMember(devServices));
  await openFromProfile(page, 'Edit profile');

  await page
    .getByRole('textbox', {name: 'Display name'})
    .fill(displayName.toUpperCase());
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('That name is taken')).toBeVisible();
});

test('a sign-out whose request fails revokes the token at the next launch', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  const options = {headers: member.headers, failOnStatusCode: false};
  await launchSignedIn(phone, member);
  await phone.setError('/auth/sign-out', 503);
  const failedResponse = page.waitForResponse('**/auth/sign-out');
  await openFromProfile(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await failedResponse;

  await phone.restoreRequests();
  await phone.restart();

  await expect
    .poll(async () => (await api.get('/me', options)).status())
    .toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${member.email}|${member.token}`));
});

test('a member deletes their account', async ({devServices, page, phone}) => {
  const member = await createMember(devServices);
  await launchSignedIn(phone, member);
  await openFromProfile(page, 'Settings', 'Delete my account and data');

  await page.getByRole('checkbox', {name: 'Also erase my posts'}).click();
  await confirmDeletion(page);

  await expect(page.getByText('Account deleted')).toBeVisible();
  await openFromProfile(page, 'Sign in');
  expect((await createSession(devServices, member.email)).id).not.toBe(
    member.id,
  );
});

test('a retry after a lost deletion response leaves no member data on the phone', async ({
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  await launchSignedIn(phone, member);
  await openFromProfile(page, 'Settings', 'Delete my account and data');
  await phone.dropResponses('/me');
  await confirmDeletion(page);
  await expect(page.getByText('We can’t reach Changeover.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await phone.restoreRequests();
  await confirmDeletion(page);

  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.email);
});
