import type {Page} from '@playwright/test';
import {selectTopic} from './onboarding';

export function waitForWrite(page: Page, path: string) {
  return page.waitForResponse(
    response =>
      response.url().endsWith(path) &&
      response.request().method() !== 'GET' &&
      response.ok(),
  );
}

/** Completes onboarding by following `playerName`, and returns the registered token. */
export async function allowNotifications(page: Page, playerName: string) {
  await selectTopic(page, playerName);
  await page.getByRole('button', {name: 'Continue with 1'}).click();
  const registration = waitForWrite(page, '/push/token');
  await page.getByRole('button', {name: 'Allow notifications'}).click();
  return (await registration).request().postDataJSON().token;
}
