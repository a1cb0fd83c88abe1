import {captureScreen} from '../support/captureScreen';
import {DEV_SERVICES_URL} from '../support/environment';
import {expect, test} from '../support/test';
import {getPlaybackTime, getPlayButtons} from '../support/videos';

const CLIP_URL_PATTERN = `${DEV_SERVICES_URL}/assets/clips/*`;

test.beforeEach(async ({page, phone}) => {
  await phone.launch({
    state: {
      preferences: {followedTopicIds: ['jannik-sinner', 'australian-open']},
    },
  });
  await phone.openTab('Videos');
  await expect(getPlayButtons(page).first()).toBeVisible();
});

test('videos content', async ({page}) => {
  await captureScreen(page, 'videos-content');

  await getPlayButtons(page).first().click();
  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(1);
  await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.pause());
  await captureScreen(page, 'videos-playing');
});

test('videos playback states', async ({page}) => {
  await page.route(CLIP_URL_PATTERN, route => route.abort());
  await getPlayButtons(page).first().click();
  await expect(page.getByRole('button', {name: 'Open original'})).toBeVisible();
  await captureScreen(page, 'videos-playback-error');

  await page.route(CLIP_URL_PATTERN, () => {});
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'videos-buffering');
});

test('videos list states', async ({page, phone}) => {
  await phone.setPending('/feed');
  await page.getByRole('radio', {name: 'Latest'}).click();
  await captureScreen(page, 'videos-loading');

  await phone.setResponse('/feed', {items: [], nextCursor: null});
  await page.getByRole('radio', {name: 'Sinner'}).click();
  await expect(page.getByText('No Sinner videos yet')).toBeVisible();
  await captureScreen(page, 'videos-empty');

  await phone.setError('/feed');
  await page.getByRole('radio', {name: 'Australian Open'}).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'videos-error');

  await phone.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'videos-offline');
});
