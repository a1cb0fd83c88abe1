import type {BaseQueryApi, BaseQueryFn} from '@reduxjs/toolkit/query';
import {
  HttpStatusCode,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {ApiConnection} from 'services/apiConnection';
import {
  buildContentFilterHeaders,
  type ContentFilter,
} from './contentFilterHeaders';
import {createRequestError, type RequestError} from './errors';
import {expireSession, reportClockOffset} from './responseActions';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'timeout' | 'onUploadProgress'
> {
  url: string;
  body?: unknown;
}

/** The part of the store that requests read. */
interface RequestState {
  preferences: ContentFilter;
  session: {token: string | null};
}

function getRequestState(api: BaseQueryApi): RequestState {
  return api.getState() as RequestState;
}

function buildHeaders({
  preferences,
  session,
}: RequestState): Record<string, string> {
  const headers = buildContentFilterHeaders(preferences);
  return session.token
    ? {...headers, Authorization: `Bearer ${session.token}`}
    : headers;
}

function synchronizeClock(response: AxiosResponse, api: BaseQueryApi): void {
  const serverTime = Date.parse(response.headers['x-server-time']);
  if (!Number.isNaN(serverTime)) {
    api.dispatch(reportClockOffset(serverTime - Date.now()));
  }
}

export const sendRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  RequestError
> = async ({body, ...request}, api) => {
  const {apiBaseUrl, httpClient} = api.extra as ApiConnection;
  const state = getRequestState(api);
  try {
    const response = await httpClient.request({
      baseURL: apiBaseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: buildHeaders(state),
      data: body,
      signal: api.signal,
      ...request,
    });
    synchronizeClock(response, api);
    return {data: response.data};
  } catch (cause) {
    const error = createRequestError(cause);
    // A late 401 for an earlier token must not end the session that replaced it.
    const {token} = state.session;
    const isCurrentToken =
      token !== null && token === getRequestState(api).session.token;
    if (error.status === HttpStatusCode.Unauthorized && isCurrentToken) {
      api.dispatch(expireSession());
    }
    return {error};
  }
};
