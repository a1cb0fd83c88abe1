import type {Page} from '@playwright/test';

/** Wide enough for the preview to show its development panel. */
export const DESKTOP_VIEWPORT = {width: 1280, height: 900};

export function getNotifications(page: Page) {
  return page.getByRole('group', {name: 'Notifications'}).getByRole('button');
}

export function getWidget(page: Page) {
  return page.getByRole('group', {name: 'Widget'});
}
