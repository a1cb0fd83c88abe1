const WEB_URL_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#\s]+)/i;

export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

/** Returns the host of an http or https `url`, without credentials or "www.". */
export function getDisplayHost(url: string): string | undefined {
  return WEB_URL_PATTERN.exec(url)?.[1];
}
