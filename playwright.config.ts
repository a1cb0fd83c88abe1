import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/chromium';
import {
  API_URL,
  DATABASE_NAME,
  DEV_SERVICES_URL,
  PORT_OFFSET,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 300_000;
const GRACEFUL_SHUTDOWN = {signal: 'SIGTERM', timeout: 15_000} as const;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
  webServer: [
    {
      name: 'server',
      command: 'npm run -s dev -- --reset --no-metro --no-preview',
      env: {
        DEV_PORT_OFFSET: String(PORT_OFFSET),
        DEV_DATABASE_NAME: DATABASE_NAME,
      },
      url: `${DEV_SERVICES_URL}/dev/ready`,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
    {
      name: 'preview',
      command: `npm run -s preview:build && npm run -s preview:serve -- --port ${PREVIEW_PORT}`,
      env: {DEV_API_URL: API_URL, DEV_SERVICES_URL},
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
  ],
});
