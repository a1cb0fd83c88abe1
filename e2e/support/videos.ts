import type {APIRequestContext, Page} from '@playwright/test';
import type {FeedPage} from '../../src/data/api/generated/client';
import type {Phone} from './Phone';

export function getPlayButtons(page: Page) {
  return page.getByRole('button', {name: /^Play “/});
}

export function getPlaybackTime(page: Page) {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

/** Serves the fixture videos with `videoUrl` in place of their own. */
export async function replaceVideoUrls(
  phone: Phone,
  api: APIRequestContext,
  videoUrl: string,
) {
  const {items}: FeedPage = await (await api.get('/feed?kind=video')).json();
  await phone.setResponse('/feed', {
    items: items.map(item => ({...item, videoUrl})),
    nextCursor: null,
  });
}
