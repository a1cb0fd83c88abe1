import type {Page} from '@playwright/test';
import {DEV_SERVICES_URL} from './support/environment';
import {expect, test} from './support/test';
import {
  getPlaybackTime,
  getPlayButtons,
  replaceVideoUrls,
} from './support/videos';

const YOUTUBE_URL = 'https://www.youtube.com/watch?v=abcDEF123_-';

/** Answers every request to YouTube locally. `playerBody` is the body of `YT.Player`. */
async function interceptYouTube(page: Page, playerBody = '') {
  await page.context().route('https://www.youtube.com/**', route => {
    const {pathname} = new URL(route.request().url());
    return pathname === '/iframe_api'
      ? route.fulfill({
          contentType: 'text/javascript',
          body: `YT = {Player: function (id, options) {${playerBody}}}; onYouTubeIframeAPIReady();`,
        })
      : route.fulfill({contentType: 'text/html', body: `<p>${pathname}</p>`});
  });
}

test.describe('a video file', () => {
  test.beforeEach(async ({page, phone}) => {
    await phone.launch();
    await phone.openTab('Videos');
    await getPlayButtons(page).first().click();
    await expect(page.locator('video')).toBeVisible();
  });

  test('plays inline', async ({page}) => {
    await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(1);
  });

  test('stops when another starts', async ({page}) => {
    const cards = page.getByRole('article');

    await getPlayButtons(page).first().click();

    await expect(cards.nth(1).locator('video')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(1);
  });

  test('stops when it is scrolled away', async ({page}) => {
    await page.mouse.wheel(0, 320);

    await expect(page.locator('video')).toHaveCount(0);
  });

  test('stops when the tab is left', async ({page, phone}) => {
    await phone.openTab('Topics');

    await expect(page.locator('video')).toHaveCount(0);
  });
});

test('a long press blocks the source of a video', async ({
  api,
  page,
  phone,
}) => {
  const {items} = await (await api.get('/feed?kind=video')).json();
  const cards = page.getByRole('article');
  await phone.launch();
  await phone.openTab('Videos');

  await phone.longPress(
    page.getByRole('button', {name: `Play “${items[0].title}”`}),
  );
  await page.getByRole('button', {name: 'Block source'}).click();

  await expect(cards.filter({hasText: items[0].source.name})).toHaveCount(0);
  await expect(cards.first()).toBeVisible();
});

test('a missing video file offers the original page', async ({
  api,
  page,
  phone,
}) => {
  await replaceVideoUrls(phone, api, `${DEV_SERVICES_URL}/missing.mp4`);
  await phone.launch();
  await phone.openTab('Videos');

  await getPlayButtons(page).first().click();
  await page.getByRole('button', {name: 'Open original'}).click();

  await expect(page.locator('iframe')).toHaveAttribute('src', /\/publishers\//);
});

test('a YouTube video has an embedded player of at least 200×200 on a small phone', async ({
  api,
  page,
  phone,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await interceptYouTube(page);
  await replaceVideoUrls(phone, api, YOUTUBE_URL);
  await phone.launch();
  await phone.openTab('Videos');

  await getPlayButtons(page).first().click();

  const player = page.frameLocator('iframe').locator('iframe');
  await expect(
    player.contentFrame().getByText('/embed/abcDEF123_-'),
  ).toBeVisible();
  const {width, height} = (await player.boundingBox())!;
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(200);
});

test('a video that YouTube refuses to embed shows the playback error', async ({
  api,
  page,
  phone,
}) => {
  await interceptYouTube(page, 'options.events.onError({data: 150});');
  await replaceVideoUrls(phone, api, YOUTUBE_URL);
  await phone.launch();
  await phone.openTab('Videos');

  await getPlayButtons(page).first().click();

  await expect(page.getByRole('button', {name: 'Open original'})).toBeVisible();
});
