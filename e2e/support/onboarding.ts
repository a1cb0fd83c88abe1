import type {Page} from '@playwright/test';

/** Selects a topic in onboarding by searching for its full name. */
export async function selectTopic(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('checkbox', {name, exact: true}).click();
  await page.getByRole('button', {name: 'Clear search'}).click();
}

/** Follows `topicNames` and skips notifications, which leads to Home. */
export async function completeOnboarding(page: Page, topicNames: string[]) {
  for (const name of topicNames) {
    await selectTopic(page, name);
  }
  await page
    .getByRole('button', {name: `Continue with ${topicNames.length}`})
    .click();
  await page.getByRole('button', {name: 'Not now'}).click();
}
