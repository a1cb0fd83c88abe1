import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {topicsApi} from 'data/api/topicsApi';
import type {TopicSummary} from 'types/topic';
import {clearMemberData} from '../session/actions';

const adapter = createEntityAdapter<TopicSummary>();
const {getTopic, listTopicsByIds} = topicsApi.endpoints;

/** The topics that the user has followed or blocked. Preferences hold only ids, and names must show offline. */
export const topicCacheSlice = createSlice({
  name: 'topicCache',
  initialState: adapter.getInitialState(),
  reducers: {cacheTopic: adapter.upsertOne},
  extraReducers: builder => {
    builder
      .addCase(clearMemberData, adapter.removeAll)
      .addMatcher(listTopicsByIds.matchFulfilled, (state, {payload}) => {
        adapter.setMany(state, payload);
      })
      .addMatcher(getTopic.matchFulfilled, (state, {payload}) => {
        adapter.updateOne(state, {id: payload.id, changes: payload});
      });
  },
  selectors: {selectCachedTopics: state => state.entities},
});

export const {cacheTopic} = topicCacheSlice.actions;
export const {selectCachedTopics} = topicCacheSlice.selectors;
