import {readFile} from 'node:fs/promises';
import {
  closeSettings,
  createMember,
  launchSignedIn,
  openFromProfile,
  pickPhotos,
} from './support/members';
import {expect, test} from './support/test';

const MESSAGE = 'Please add wheelchair tennis.';

test('feedback and its screenshot survive a timeout and a restart', async ({
  page,
  phone,
}) => {
  const sendButton = page.getByRole('button', {name: 'Send', exact: true});
  await phone.launch();
  await openFromProfile(page, 'Settings', 'Send feedback');
  await page
    .getByRole('textbox', {name: 'Your message'})
    .pressSequentially(MESSAGE);
  await pickPhotos(page.getByRole('button', {name: 'Add a screenshot'}));
  await page.getByRole('button', {name: 'Remove screenshot'}).waitFor();
  await phone.setPending('/feedback');
  await sendButton.click();
  await page.getByText('That took too long').waitFor();

  await phone.restart();
  await phone.restoreRequests();
  await openFromProfile(page, 'Settings', 'Send feedback');
  const response = page.waitForResponse('**/api/feedback');
  await sendButton.click();

  await expect(page.getByText('Thank you!')).toBeVisible();
  expect(await (await response).json()).toMatchObject({
    message: MESSAGE,
    screenshotUrl: expect.stringContaining('/media/'),
  });
});

test('a member exports their data', async ({devServices, page, phone}) => {
  const member = await createMember(devServices);
  await launchSignedIn(phone, member);
  const download = page.waitForEvent('download');

  await openFromProfile(page, 'Settings', 'Export my data');

  const json = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(json).account.email).toBe(member.email);
});

test('a notification toggle reaches the account', async ({
  api,
  devServices,
  page,
  phone,
}) => {
  const member = await createMember(devServices);
  await launchSignedIn(phone, member);
  await openFromProfile(page, 'Settings');

  await page.getByRole('switch', {name: 'Match start'}).click();
  await page.getByRole('switch', {name: 'Match result', checked: true}).click();

  await expect
    .poll(async () =>
      (await api.get('/prefs', {headers: member.headers})).json(),
    )
    .toMatchObject({
      notify: {prominent: true, matchStart: true, matchResult: false},
    });
});

test('location sets the time zone and region of Scores, and is not sent', async ({
  context,
  page,
  phone,
}) => {
  const sentTexts: string[] = [];
  page.on('request', request =>
    sentTexts.push(
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    ),
  );
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: -37.8216, longitude: 144.9785});
  await phone.launch();
  await openFromProfile(page, 'Settings');

  await page.getByRole('switch', {name: 'Use my location'}).click();
  await expect(page.getByText('Showing Melbourne time')).toBeVisible();
  await closeSettings(page);
  await phone.openTab('Scores');

  await expect
    .poll(() => sentTexts.join())
    .toContain('timeZone=Australia%2FMelbourne&region=AU');
  expect(sentTexts.join()).not.toMatch(/37\.82|144\.9/);
});

test('Home loads again after the cache is cleared', async ({page, phone}) => {
  await phone.launch();

  await openFromProfile(page, 'Settings', 'Clear cache', 'Clear');

  await expect(page.getByText('Cache cleared')).toBeVisible();
  await closeSettings(page);
  await expect(page.getByText(/\d sources/).first()).toBeVisible();
});
