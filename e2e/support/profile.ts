import type {Page} from '@playwright/test';
import type {TestMember} from './members';

/** A number on the profile card, such as Reputation or Posts. */
export function findStatistic(page: Page, name: string, value: number) {
  return page.getByRole('group', {name: `${name}: ${value}`, exact: true});
}

/** Presses the first byline of `author` on the current screen. */
export async function openAuthorProfile(
  page: Page,
  {displayName}: Pick<TestMember, 'displayName'>,
) {
  await page
    .getByRole('button', {name: `${displayName}, `})
    .first()
    .click();
}

/** Opens the menu of the member whose profile is open, and presses the row `actionName`. */
export async function selectMemberAction(
  page: Page,
  {displayName}: Pick<TestMember, 'displayName'>,
  actionName: string,
) {
  await page.getByRole('button', {name: `More about ${displayName}`}).click();
  const menu = page.getByRole('dialog', {name: 'Actions'});
  await menu.getByRole('button', {name: actionName}).click();
  await menu.waitFor({state: 'detached'});
}
