import type {Page} from '@playwright/test';
import {expectLabelWithin, pauseClock} from './support/clock';
import {
  ageMatch,
  createMatch,
  finishMatch,
  getMatchRow,
  openFollowedScores,
  startMatch,
  updateMatch,
} from './support/matches';
import {interceptSocket} from './support/socket';
import {expect, test} from './support/test';

const NEW_SCORE = {sets: [{a: 5, b: 2}]};
const UPDATE_DEADLINE_MS = 15_000;

/** Repeats, because a poll that joins a request in flight gets no response of its own. */
async function advanceToPollResponse(page: Page) {
  await expect(() =>
    Promise.all([
      page.waitForResponse(/\/api\/scores\?/, {timeout: 5000}),
      page.clock.fastForward(UPDATE_DEADLINE_MS),
    ]),
  ).toPass();
}

test('acceptance 4: a changed set score arrives by socket', async ({
  phone,
  page,
  devServices,
}) => {
  const match = await createMatch(devServices);
  await openFollowedScores(phone, [match]);
  await expect(getMatchRow(page, match)).toBeVisible();
  // Once a first change has arrived, the app is subscribed and needs no further response.
  await updateMatch(devServices, match, {sets: [{a: 4, b: 2}]});
  await expect(getMatchRow(page, match)).toHaveAccessibleName(/4–2/);
  await phone.setPending('/scores');

  await updateMatch(devServices, match, NEW_SCORE);

  await expect(getMatchRow(page, match)).toHaveAccessibleName(/5–2/);
});

test('acceptance 4: a changed set score arrives by polling within 15 s', async ({
  phone,
  page,
  devServices,
}) => {
  const match = await createMatch(devServices);
  const socket = await interceptSocket(page);
  await socket.blockConnections();
  await page.clock.install();
  await openFollowedScores(phone, [match]);
  await expect(getMatchRow(page, match)).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Reconnecting');
  await pauseClock(page);
  // The worst case is a change just after a poll.
  await advanceToPollResponse(page);

  await updateMatch(devServices, match, NEW_SCORE);

  await expectLabelWithin(getMatchRow(page, match), /5–2/, UPDATE_DEADLINE_MS);
});

test('acceptance 5: live data that is 3 minutes old shows as Delayed', async ({
  phone,
  page,
  devServices,
}) => {
  const match = await createMatch(devServices);
  await openFollowedScores(phone, [match]);
  await expect(getMatchRow(page, match)).toContainText('Live');

  await ageMatch(devServices, match, 180);

  await expect(getMatchRow(page, match)).toContainText('Delayed');
});

test('scores recover after a dropped socket', async ({
  phone,
  page,
  devServices,
}) => {
  const match = await createMatch(devServices);
  const row = getMatchRow(page, match);
  const socket = await interceptSocket(page);
  await openFollowedScores(phone, [match]);
  await expect(row).toBeVisible();
  await socket.blockConnections();
  await expect(page.getByRole('status')).toContainText('Reconnecting');
  await updateMatch(devServices, match, NEW_SCORE);

  socket.allowConnections();

  await expect(page.getByRole('status')).toBeHidden();
  await expect(row).toHaveAccessibleName(/5–2/);
  await updateMatch(devServices, match, {sets: [{a: 5, b: 3}]});
  await expect(row).toHaveAccessibleName(/5–3/);
});

test('a stalled socket shows Reconnecting and the new score within 15 s', async ({
  phone,
  page,
  devServices,
}) => {
  const match = await createMatch(devServices);
  const socket = await interceptSocket(page);
  await page.clock.install();
  await openFollowedScores(phone, [match]);
  await expect(getMatchRow(page, match)).toBeVisible();
  await pauseClock(page);
  // The worst case is a stall just after a heartbeat.
  await socket.waitForHeartbeat();
  socket.stallConnections();

  await updateMatch(devServices, match, NEW_SCORE);

  await expectLabelWithin(getMatchRow(page, match), /5–2/, UPDATE_DEADLINE_MS);
  await expect(page.getByRole('status')).toContainText('Reconnecting');
});

test('a match joins Live when it starts and leaves when it ends', async ({
  phone,
  page,
  devServices,
}) => {
  const match = await createMatch(devServices, {status: 'scheduled'});
  await openFollowedScores(phone, [match]);
  await expect(page.getByText('None of your favourites here')).toBeVisible();

  await startMatch(devServices, match);
  await expect(getMatchRow(page, match)).toContainText('Live');

  await finishMatch(devServices, match);
  await expect(getMatchRow(page, match)).toBeHidden();
});

test('the last scores open offline', async ({phone, page, devServices}) => {
  const match = await createMatch(devServices);
  const row = getMatchRow(page, match);
  await openFollowedScores(phone, [match]);
  await expect(row).toBeVisible();
  const court = `${match.playerA} Court`;
  await updateMatch(devServices, match, {...NEW_SCORE, court});
  await expect(row).toHaveAccessibleName(/5–2/);
  await phone.setOffline(true);
  await phone.waitUntilStored('scoreCache', court);

  await phone.restart();
  await phone.openTab('Scores');
  await page.getByRole('radio', {name: 'Following'}).click();

  await expect(row).toHaveAccessibleName(/5–2/);
  await expect(page.getByRole('status')).toContainText('Offline');
});

test('a followed player’s match leads Home’s strip and opens live', async ({
  phone,
  page,
  devServices,
}) => {
  const match = await createMatch(devServices);
  await openFollowedScores(phone, [match]);
  await phone.openTab('Home');
  const strip = page.getByRole('group', {name: 'Live and next matches'});
  await strip.getByRole('button').first().click();
  await expect(page.getByRole('link', {name: match.playerA})).toBeVisible();

  await updateMatch(devServices, match, NEW_SCORE);

  await expect(page.getByRole('group', {name: /5–2/})).toBeVisible();
});
