import {expect, type Locator, type Page, type Route} from '@playwright/test';
import {TOKEN_STORAGE_KEY} from '../../dev/preview/fakes/tokenStorage';
import {PREVIEW_URL} from './environment';

const LONG_PRESS_DURATION_MS = 800;

export interface LaunchOptions {
  /** Shows onboarding, which is otherwise marked as completed. */
  isFirstRun?: boolean;
  /** Persisted fields by slice name, such as `{preferences: {followedTopicIds: [...]}}`. */
  state?: Record<string, Record<string, unknown>>;
  /** A session token for the Keychain. */
  token?: string;
  /** A deep link that launches the app. */
  link?: string;
}

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
function serializeSlice(fields: Record<string, unknown>) {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** `path` is an API path in which `*` stands for one segment, as in `/matches/*`. */
function createApiMatcher(path: string) {
  const pattern = new RegExp(`^/api${path.replaceAll('*', '[^/]+')}$`);
  return (url: URL) => pattern.test(url.pathname);
}

function isBundledFile(url: URL) {
  return url.origin === PREVIEW_URL && /^\/($|assets\/)/.test(url.pathname);
}

/** One installation of the app: a browser context with its own storage and network. */
export class Phone {
  constructor(readonly page: Page) {}

  async launch({isFirstRun, state, token, link}: LaunchOptions = {}) {
    const settings = {hasCompletedOnboarding: !isFirstRun, ...state?.settings};
    const items = Object.entries({...state, settings}).map(([name, fields]) => [
      `persist:${name}`,
      serializeSlice(fields),
    ]);
    if (token) {
      items.push([TOKEN_STORAGE_KEY, token]);
    }
    // The script also runs at each restart, which must keep what the app has stored since.
    await this.page.addInitScript(initialItems => {
      if (window === window.top && !sessionStorage.getItem('isInstalled')) {
        sessionStorage.setItem('isInstalled', 'true');
        initialItems.forEach(([key, value]) =>
          localStorage.setItem(key!, value!),
        );
      }
    }, items);
    await this.page.goto(link ? `/#${link}` : '/');
  }

  async restart() {
    await this.page.reload();
  }

  /** Waits until the persisted slice `sliceName` contains `text`, so that a restart keeps it. */
  async waitUntilStored(sliceName: string, text: string) {
    await expect
      .poll(() =>
        this.page.evaluate(
          key => localStorage.getItem(key) ?? '',
          `persist:${sliceName}`,
        ),
      )
      .toContain(text);
  }

  /** Moves the app to the background or back, as `AppState` reports it in a browser. */
  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  /** Erases the app's data and launches it. The store account keeps its purchase. */
  async reinstall() {
    await this.page.evaluate(() => localStorage.clear());
    await this.restart();
  }

  async openLink(url: string) {
    await this.page.goto(`/#${url}`);
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name, exact: true}).last().click();
  }

  async longPress(locator: Locator) {
    await locator.click({delay: LONG_PRESS_DURATION_MS});
  }

  /** Airplane mode. The app's own files stay available, as on a phone. */
  async setOffline(isOffline: boolean) {
    const context = this.page.context();
    await context.route(isBundledFile, async route =>
      route.fulfill({response: await route.fetch()}),
    );
    await context.setOffline(isOffline);
  }

  /** Leaves requests to `path` unanswered. */
  async setPending(path: string) {
    await this.interceptRequests(path, () => {});
  }

  /** Sends requests to `path` to the real server, and loses their responses. */
  async dropResponses(path: string) {
    await this.interceptRequests(path, async route => {
      await route.fetch();
      await route.abort();
    });
  }

  async setError(
    path: string,
    status = 500,
    body: object = {field: null, message: 'Error'},
  ) {
    await this.interceptRequests(path, route =>
      route.fulfill({status, json: body}),
    );
  }

  async setResponse(path: string, body: unknown) {
    await this.interceptRequests(path, route => route.fulfill({json: body}));
  }

  /** Sends every request to the real server again. */
  async restoreRequests() {
    await this.page.unrouteAll({behavior: 'ignoreErrors'});
  }

  private async interceptRequests(
    path: string,
    handler: (route: Route) => unknown,
  ) {
    await this.page.route(createApiMatcher(path), handler);
  }
}
