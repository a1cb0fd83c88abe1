const DEFAULT_DEV_API_URL = 'http://127.0.0.1:8000';

/** Returns the server address that a bundle embeds, without a trailing slash. */
function resolveApiBaseUrl({NODE_ENV, API_BASE_URL = '', DEV_API_URL}) {
  if (NODE_ENV !== 'production') {
    return DEV_API_URL ?? DEFAULT_DEV_API_URL;
  }
  const url = URL.canParse(API_BASE_URL) ? new URL(API_BASE_URL) : null;
  if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
    throw new Error(
      "A release build needs API_BASE_URL: the server's https:// address, with no " +
        'credentials, query or fragment. Set it in the environment or in .env.',
    );
  }
  // `href` omits an explicit :443, which would fail Socket.IO's origin check on Android.
  return url.href.replace(/\/+$/, '');
}

module.exports = {resolveApiBaseUrl};
