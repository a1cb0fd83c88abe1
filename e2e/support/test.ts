import {randomInt} from 'node:crypto';
import {
  test as base,
  expect,
  type APIRequestContext,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {API_URL, DEV_SERVICES_URL} from './environment';
import {Phone} from './Phone';

// Tests cause these on purpose, by failing requests and by turning on reduced motion.
const EXPECTED_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to|\[Reanimated\] Reduced motion)/;

interface Fixtures {
  /** Requests to the real server. */
  api: APIRequestContext;
  /** Requests to the simulator's controls, the mailbox and the recorded pushes. */
  devServices: APIRequestContext;
  phone: Phone;
  /** Returns another phone, with storage of its own. */
  createPhone: () => Promise<Phone>;
  consoleProblems: string[];
}

/** The server limits some requests per client address, so each client reports its own. */
function createClientHeaders() {
  return {
    'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`,
  };
}

async function setUpPhone(page: Page, consoleProblems: string[]) {
  page.on('pageerror', error => consoleProblems.push(String(error.stack)));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !EXPECTED_LOG_PATTERN.test(message.text())) {
      consoleProblems.push(message.text());
    }
  });
  await page.setExtraHTTPHeaders(createClientHeaders());
  return new Phone(page);
}

export const test = base.extend<Fixtures>({
  api: async ({playwright}, provide) => {
    const api = await playwright.request.newContext({
      baseURL: API_URL,
      extraHTTPHeaders: createClientHeaders(),
      failOnStatusCode: true,
    });
    await provide(api);
    await api.dispose();
  },

  devServices: async ({playwright}, provide) => {
    const devServices = await playwright.request.newContext({
      baseURL: DEV_SERVICES_URL,
      failOnStatusCode: true,
    });
    await provide(devServices);
    await devServices.dispose();
  },

  // Every test fails if the app logs a warning or an error.
  consoleProblems: async ({context}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    await context.unrouteAll({behavior: 'ignoreErrors'});
    expect(problems, 'console warnings and errors').toEqual([]);
  },

  phone: async ({page, consoleProblems}, provide) => {
    await provide(await setUpPhone(page, consoleProblems));
  },

  createPhone: async ({browser, consoleProblems}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return setUpPhone(await context.newPage(), consoleProblems);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
