import type {UnknownAction} from '@reduxjs/toolkit';
import {FILTERED_CONTENT_TAG} from 'data/api/baseApi';
import {generatedApi} from 'data/api/generated/client';
import type {RootState} from '../types';

const {selectInvalidatedBy, upsertQueryEntries} = generatedApi.util;

type QueryEntries = Parameters<typeof upsertQueryEntries>[0];

/**
 * Returns an action that restores the filtered responses cached in `state`. A block causes a
 * refetch without the blocked articles, and Undo must show them again without another request.
 */
export function createContentRestoreAction(state: RootState): UnknownAction {
  const entries = selectInvalidatedBy(state, [FILTERED_CONTENT_TAG])
    .map(({endpointName, originalArgs, queryCacheKey}) => ({
      endpointName,
      arg: originalArgs,
      value: state.api.queries[queryCacheKey]?.data,
    }))
    .filter(entry => entry.value !== undefined);
  // `selectInvalidatedBy` drops the types that relate an endpoint to its argument and data.
  return upsertQueryEntries(entries as QueryEntries, {
    // A request that is still running was sent with the block.
    ignoreEarlierFetches: true,
    keepRequestState: true,
  });
}
