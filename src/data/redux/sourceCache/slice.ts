import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {generatedApi, type SourceSummary} from 'data/api/generated/client';
import {clearMemberData} from '../session/actions';

const adapter = createEntityAdapter<SourceSummary>();

/** Preferences hold only the ids of blocked sources, and their names must show offline. */
export const sourceCacheSlice = createSlice({
  name: 'sourceCache',
  initialState: adapter.getInitialState(),
  reducers: {cacheSource: adapter.upsertOne},
  extraReducers: builder => {
    builder
      .addCase(clearMemberData, adapter.removeAll)
      .addMatcher(
        generatedApi.endpoints.listSources.matchFulfilled,
        (state, {payload}) => {
          adapter.upsertMany(
            state,
            payload.items.map(({id, name, logoUrl}) => ({id, name, logoUrl})),
          );
        },
      );
  },
  selectors: {selectCachedSources: state => state.entities},
});

export const {cacheSource} = sourceCacheSlice.actions;
export const {selectCachedSources} = sourceCacheSlice.selectors;
