import {combineReducers} from '@reduxjs/toolkit';
import type {Storage} from 'redux-persist';
import {baseApi} from 'data/api/baseApi';
import {accountSlice} from './account/slice';
import {articleCacheSlice} from './articleCache/slice';
import {deviceSlice} from './device/slice';
import {persistSlice} from './persistence';
import {preferencesSlice} from './preferences/slice';
import {savedArticlesSlice} from './savedArticles/slice';
import {sessionSlice} from './session/slice';
import {settingsSlice} from './settings/slice';
import {sourceCacheSlice} from './sourceCache/slice';
import {topicCacheSlice} from './topicCache/slice';

export function createRootReducer(storage: Storage) {
  return combineReducers({
    api: baseApi.reducer,
    device: deviceSlice.reducer,
    session: sessionSlice.reducer,

    account: persistSlice(accountSlice, storage),
    articleCache: persistSlice(articleCacheSlice, storage),
    preferences: persistSlice(preferencesSlice, storage),
    savedArticles: persistSlice(savedArticlesSlice, storage),
    settings: persistSlice(settingsSlice, storage),
    sourceCache: persistSlice(sourceCacheSlice, storage),
    topicCache: persistSlice(topicCacheSlice, storage),
  });
}
