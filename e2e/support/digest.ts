import type {Page} from '@playwright/test';

export function getDigestCard(page: Page) {
  return page.getByRole('button', {name: /^Catch up in 90 seconds/});
}
