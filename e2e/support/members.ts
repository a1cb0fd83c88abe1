import {randomInt, randomUUID} from 'node:crypto';
import type {APIRequestContext, Locator, Page} from '@playwright/test';
import type {Account, MemberRole} from '../../src/data/api/generated/client';
import {API_URL} from './environment';
import type {LaunchOptions, Phone} from './Phone';

export const PHOTO_PATH = 'src/assets/artwork/clay-racket.webp';

const EMPTY_PREFERENCES = {
  followedTopicIds: [],
  blockedTopicIds: [],
  blockedSourceIds: [],
  notify: {prominent: false, matchStart: false, matchResult: false},
};

export interface TestMember extends Account {
  token: string;
  /** Authorizes an `api` request as this member. */
  headers: Record<string, string>;
}

interface MemberOptions {
  role?: MemberRole;
  /** It must be unique, as the default is. */
  displayName?: string;
  acceptRules?: boolean;
}

export function createEmail() {
  return `fan-${randomUUID().slice(0, 8)}@example.com`;
}

export function createDisplayName() {
  return `baseliner_${randomInt(10_000_000)}`;
}

/** Starts a session without a code, also for a fixture such as `member@example.com`. */
export async function createSession(
  devServices: APIRequestContext,
  email: string,
  role?: MemberRole,
): Promise<TestMember> {
  const response = await devServices.post('/dev/sessions', {
    data: {email, role},
  });
  const {token, member} = await response.json();
  return {...member, token, headers: {Authorization: `Bearer ${token}`}};
}

/** Registers a member who has chosen a name and, by default, accepted the community rules. */
export async function createMember(
  devServices: APIRequestContext,
  {
    role,
    displayName = createDisplayName(),
    acceptRules = true,
  }: MemberOptions = {},
): Promise<TestMember> {
  const member = await createSession(devServices, createEmail(), role);
  const response = await devServices.patch(`${API_URL}/me`, {
    headers: member.headers,
    data: {displayName, acceptRules},
  });
  // Sign-in stores no badges. With them, the app would announce those that a test's setup earns.
  return {...member, ...(await response.json()), badges: undefined};
}

/** Any `state.preferences` are merged into the account, as at sign-in. */
export async function launchSignedIn(
  phone: Phone,
  {token, headers: _headers, ...member}: TestMember,
  options: LaunchOptions = {},
) {
  const preferences = {...EMPTY_PREFERENCES, ...options.state?.preferences};
  const preferenceSync = {pendingEdits: [{type: 'merge', preferences}]};
  await phone.launch({
    ...options,
    token,
    state: {...options.state, account: {member}, preferenceSync},
  });
}

/** Returns the latest code that the SMTP server received for `email`. */
export async function readSignInCode(
  devServices: APIRequestContext,
  email: string,
): Promise<string> {
  const response = await devServices.get('/dev/codes', {params: {email}});
  return (await response.json()).items[0].code;
}

/** Submits `email` at the open prompt, and returns the code field. */
export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  const codeField = page.getByRole('textbox', {name: 'Six-digit code'});
  await codeField.waitFor();
  return codeField;
}

/** Completes the open prompt. A new `email` also needs a `displayName`. */
export async function signInThroughScreens(
  page: Page,
  devServices: APIRequestContext,
  email: string,
  displayName?: string,
) {
  const codeField = await requestSignInCode(page, email);
  await codeField.fill(await readSignInCode(devServices, email));
  await codeField.waitFor({state: 'detached'});
  if (displayName) {
    const nameField = page.getByRole('textbox', {name: 'Display name'});
    await nameField.fill(displayName);
    await page.getByRole('button', {name: 'Continue'}).click();
    await nameField.waitFor({state: 'detached'});
  }
}

/** Presses `button`, which opens the photo library, and selects the files at `paths`. */
export async function pickPhotos(button: Locator, paths = [PHOTO_PATH]) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(paths);
}

/** Opens Profile from a tab, then presses each of `buttonNames` in turn. */
export async function openFromProfile(page: Page, ...buttonNames: string[]) {
  for (const name of ['Profile', ...buttonNames]) {
    await page.getByRole('button', {name, exact: true}).first().click();
  }
}

/** Returns from Settings, through Profile, to the tab. */
export async function closeSettings(page: Page) {
  const backButton = page.getByRole('button', {name: 'Back', exact: true});
  await backButton.click();
  await backButton.click();
}

export async function revokeSession(
  api: APIRequestContext,
  {headers}: TestMember,
) {
  await api.post('/auth/sign-out', {headers, data: {}});
}
