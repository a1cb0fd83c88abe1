import type {ImageSource} from 'expo-image';
import {buildAuthorizationHeader} from 'data/api/baseQuery';

const MEDIA_PATH_PATTERN = /\/media\/[\w-]+\.jpg$/;

/** Requests an upload from `apiBaseUrl` whatever host `url` names, so no other host gets `token`. */
export function buildMediaSource(
  url: string,
  apiBaseUrl: string,
  token: string | null,
): ImageSource {
  const [path] = MEDIA_PATH_PATTERN.exec(url) ?? [];
  return path && token
    ? {uri: apiBaseUrl + path, headers: buildAuthorizationHeader(token)}
    : {uri: url};
}
