import type {APIRequestContext, Page} from '@playwright/test';
import type {Match} from '../src/data/api/generated/client';
import {DESKTOP_VIEWPORT, getNotifications} from './support/devPanel';
import {
  createMatch,
  deleteMatch,
  finishMatch,
  startMatch,
  updateMatch,
} from './support/matches';
import {createMember, launchSignedIn} from './support/members';
import {allowNotifications, waitForWrite} from './support/push';
import {test as base, expect} from './support/test';

const test = base.extend<{match: Match}>({
  match: async ({devServices}, provide) => {
    const match = await createMatch(devServices, {status: 'scheduled'});
    await provide(match);
    await deleteMatch(devServices, match);
  },
});

test.use({viewport: DESKTOP_VIEWPORT});

async function fetchPushTitles(
  devServices: APIRequestContext,
  token: string,
  match: Match,
) {
  const response = await devServices.get('/dev/pushes', {params: {token}});
  const pushes: {title: string; url: string}[] = (await response.json()).items;
  return pushes
    .filter(push => push.url.endsWith(match.id))
    .map(push => push.title);
}

function getMatchNotification(page: Page, match: Match, text: string) {
  return getNotifications(page)
    .filter({hasText: match.playerA.split(' ').at(-1)})
    .filter({hasText: text});
}

test('acceptance 12: a followed player’s start sends one push, which opens Match detail', async ({
  page,
  phone,
  devServices,
  match,
}) => {
  await phone.launch({isFirstRun: true});
  const token = await allowNotifications(page, match.playerA);

  await startMatch(devServices, match);
  await getMatchNotification(page, match, 'has started').click();

  await expect(page.getByText('Set by set')).toBeVisible();
  await expect(
    page.getByRole('button', {name: match.playerB}).first(),
  ).toBeVisible();

  // Pushes are delivered in order, so a second start would arrive before the result.
  await updateMatch(devServices, match, {status: 'suspended'});
  await startMatch(devServices, match);
  await finishMatch(devServices, match);
  await expect
    .poll(() => fetchPushTitles(devServices, token, match))
    .toEqual([
      expect.stringContaining('beat'),
      expect.stringContaining('has started'),
    ]);
});

test('a member’s phone gets the pushes of the account’s follows', async ({
  page,
  phone,
  devServices,
  api,
  match,
}) => {
  const member = await createMember(devServices);
  await launchSignedIn(phone, member, {isFirstRun: true});
  await allowNotifications(page, match.playerA);
  await expect
    .poll(async () =>
      (await api.get('/prefs', {headers: member.headers})).json(),
    )
    .toMatchObject({notify: {matchStart: true}});

  await startMatch(devServices, match);

  await expect(getMatchNotification(page, match, 'has started')).toBeVisible();
});

test('a spoiler-free result names no winner or score', async ({
  page,
  phone,
  devServices,
  match,
}) => {
  await startMatch(devServices, match);
  await phone.launch({
    isFirstRun: true,
    state: {settings: {isSpoilerFree: true}},
  });
  await allowNotifications(page, match.playerA);

  await finishMatch(devServices, match);

  const notification = getMatchNotification(page, match, 'the result is in');
  await expect(notification).toBeVisible();
  await expect(notification).not.toContainText('6–0');
});

test('denying the permission deletes the registration', async ({
  page,
  phone,
  match,
}) => {
  await phone.launch({isFirstRun: true});
  await allowNotifications(page, match.playerA);

  const deletion = waitForWrite(page, '/push/token/delete');
  await page.getByRole('button', {name: 'Deny pushes'}).click();

  expect((await deletion).status()).toBe(204);
});
