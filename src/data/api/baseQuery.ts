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
  headers?: Record<string, string>;
}

/** The part of the store that requests read. */
interface RequestState {
  preferences: ContentFilter;
  session: {token: string | null};
}

function getRequestState(api: BaseQueryApi): RequestState {
  return api.getState() as RequestState;
}

export function buildAuthorizationHeader(
  token: string,
): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

function buildHeaders({
  preferences,
  session,
}: RequestState): Record<string, string> {
  const headers = buildContentFilterHeaders(preferences);
  return session.token
    ? {...headers, ...buildAuthorizationHeader(session.token)}
    : headers;
}

function synchronizeClock(response: AxiosResponse, api: BaseQueryApi): void {
  const serverTime = Date.parse(response.headers['x-server-time']);
  if (!Number.isNaN(serverTime)) {
    api.dispatch(reportClockOffset(serverTime - Date.now()));
  }
}

type BaseQuery = BaseQueryFn<ApiRequest, unknown, RequestError>;

const sendSingleRequest: BaseQuery = async ({body, ...request}, api) => {
  const {apiBaseUrl, httpClient} = api.extra as ApiConnection;
  const headers = {...buildHeaders(getRequestState(api)), ...request.headers};
  try {
    const response = await httpClient.request({
      baseURL: apiBaseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      data: body,
      signal: api.signal,
      ...request,
      headers,
    });
    synchronizeClock(response, api);
    return {data: response.data};
  } catch (cause) {
    const error = createRequestError(cause);
    // A late 401 for an earlier token must not end the session that replaced it.
    const isCurrentToken =
      headers.Authorization !== undefined &&
      headers.Authorization ===
        buildHeaders(getRequestState(api)).Authorization;
    if (error.status === HttpStatusCode.Unauthorized && isCurrentToken) {
      api.dispatch(expireSession());
    }
    return {error};
  }
};

/** Repeats a query if the session changed while it ran, so public content still loads after a 401. */
export const sendRequest: BaseQuery = async (request, api, options) => {
  const {token} = getRequestState(api).session;
  const result = await sendSingleRequest(request, api, options);
  return api.type === 'query' && token !== getRequestState(api).session.token
    ? sendSingleRequest(request, api, options)
    : result;
};
