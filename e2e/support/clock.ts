import {expect, type Locator, type Page} from '@playwright/test';

const FRAME_DURATION_MS = 16;
const RENDER_DURATION_MS = 1000;

/** Stops the app's timers. It needs `page.clock.install()` before the launch. */
export async function pauseClock(page: Page) {
  const now = Date.now();
  // `pauseAt` rejects a time that has passed, so the clock is fixed for the call.
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

/**
 * Expects the label of `locator` to match `pattern` within `deadlineMs` of the paused clock.
 * A response takes almost none of that time, so the machine's speed does not affect the result.
 */
export async function expectLabelWithin(
  locator: Locator,
  pattern: RegExp,
  deadlineMs: number,
) {
  const {clock} = locator.page();
  await clock.runFor(deadlineMs - RENDER_DURATION_MS);
  // `expect.poll` makes about 20 attempts, whose frames fit in `RENDER_DURATION_MS`.
  await expect
    .poll(async () => {
      await clock.runFor(FRAME_DURATION_MS);
      return locator.getAttribute('aria-label');
    })
    .toMatch(pattern);
}
