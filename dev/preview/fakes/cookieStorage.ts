import type {FakeServiceStorage} from '../../fakes/FakeServiceStorage';

const MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** Outlives `localStorage.clear()`, which is how the preview reinstalls the app. */
export const cookieStorage: FakeServiceStorage = {
  async getItem(key) {
    return new URLSearchParams(document.cookie.replaceAll('; ', '&')).get(key);
  },
  async setItem(key, value) {
    document.cookie = `${key}=${encodeURIComponent(value)}; max-age=${MAX_AGE_SECONDS}; samesite=strict`;
  },
};
