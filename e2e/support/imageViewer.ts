import {expect, type Page} from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

// Inside the photo at both phone sizes.
const PHOTO_POINT: Point = {x: 180, y: 380};
const MOVE_DISTANCE = 100;
const MOVE_STEP = 10;

/** Touches the screen and moves. `getTouchPoints` receives the distance moved so far. */
async function moveTouches(
  page: Page,
  getTouchPoints: (distance: number) => Point[],
) {
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= MOVE_DISTANCE; distance += MOVE_STEP) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(distance),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** The pager stops scrolling when a zoom gesture has ended. */
async function waitUntilZoomed(page: Page) {
  await expect(page.getByTestId('image-pager')).toHaveCSS(
    'overflow-x',
    'hidden',
  );
}

export async function zoomByDoubleTap(page: Page) {
  await page.mouse.dblclick(PHOTO_POINT.x, PHOTO_POINT.y);
  await waitUntilZoomed(page);
}

export async function zoomByPinch(page: Page) {
  const {x, y} = PHOTO_POINT;
  await moveTouches(page, distance => [
    {x, y: y - 40 - distance},
    {x, y: y + 40 + distance},
  ]);
  await waitUntilZoomed(page);
}

export async function dragRight(page: Page) {
  const {x, y} = PHOTO_POINT;
  await moveTouches(page, distance => [{x: x + distance, y}]);
}
