import {createApi} from '@reduxjs/toolkit/query/react';
import {sendRequest} from './baseQuery';

/** The tag of every response that depends on the user's follows or blocks. */
export const FILTERED_CONTENT_TAG = 'FilteredContent';

/** The generated client adds the endpoints; each `*Api.ts` file adds its area's cache rules. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: [FILTERED_CONTENT_TAG],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Has the effect of a reconnect: refetches every response in use and drops the others. */
export const refetchQueries = baseApi.internalActions.onOnline;
