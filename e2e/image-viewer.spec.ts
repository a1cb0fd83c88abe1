import type {Page} from '@playwright/test';
import {dragRight, zoomByPinch} from './support/imageViewer';
import {createMember} from './support/members';
import {createPost, createPostLink, uploadArtwork} from './support/posts';
import {expect, test} from './support/test';

const PAGE_WIDTH = 390;

function getPhoto(page: Page) {
  return page.getByRole('img', {name: 'Photo 2 of 3'});
}

function pollPhotoBox(page: Page, property: 'x' | 'width') {
  return expect.poll(
    async () => (await getPhoto(page).boundingBox())?.[property],
  );
}

test.beforeEach(async ({api, devServices, page, phone}) => {
  const author = await createMember(devServices);
  const imageUrls = await uploadArtwork(api, author, [
    'clay-ball',
    'grass-racket',
    'hard-stadium',
  ]);
  await phone.launch({
    link: createPostLink(await createPost(api, author, {imageUrls})),
  });
  await page.getByRole('button', {name: 'Photo 2 of 3'}).click();
  await expect(getPhoto(page)).toBeInViewport({ratio: 0.9});
});

test('a swipe shows the next photo', async ({page}) => {
  await page.mouse.wheel(PAGE_WIDTH, 0);

  await expect(page.getByText('Photo 3 of 3')).toBeVisible();
});

test('a pinch enlarges the photo', async ({page}) => {
  await zoomByPinch(page);

  await pollPhotoBox(page, 'width').toBeGreaterThan(1.5 * PAGE_WIDTH);
});

test('a drag moves a zoomed photo', async ({page}) => {
  await zoomByPinch(page);
  const {x: initialX} = (await getPhoto(page).boundingBox())!;

  await dragRight(page);

  await pollPhotoBox(page, 'x').toBeGreaterThan(initialX + 50);
});

test('Previous restores the size of a zoomed photo', async ({page}) => {
  await zoomByPinch(page);

  await page.getByRole('button', {name: 'Previous photo'}).click();

  await expect(page.getByText('Photo 1 of 3')).toBeVisible();
  await pollPhotoBox(page, 'width').toBeCloseTo(PAGE_WIDTH);
});
