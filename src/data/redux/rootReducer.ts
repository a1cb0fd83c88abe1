import {combineReducers} from '@reduxjs/toolkit';
import type {Storage} from 'redux-persist';
import {baseApi} from 'data/api/baseApi';
import {accountSlice} from './account/slice';
import {articleCacheSlice} from './articleCache/slice';
import {deviceSlice} from './device/slice';
import {digestSlice} from './digest/slice';
import {draftsSlice} from './drafts/slice';
import {feedbackDraftSlice} from './feedbackDraft/slice';
import {matchesSlice} from './matches/slice';
import {newBadgesSlice} from './newBadges/slice';
import {pendingVotesSlice} from './pendingVotes/slice';
import {persistSlice} from './persistence';
import {playbackSlice} from './playback/slice';
import {postCacheSlice} from './postCache/slice';
import {preferencesSlice} from './preferences/slice';
import {preferenceSyncSlice} from './preferenceSync/slice';
import {purchaseSlice} from './purchase/slice';
import {pushSlice} from './push/slice';
import {pushTokenSlice} from './push/tokenSlice';
import {recentSearchesSlice} from './recentSearches/slice';
import {savedArticlesSlice} from './savedArticles/slice';
import {scoreCacheSlice} from './scoreCache/slice';
import {sessionSlice} from './session/slice';
import {settingsSlice} from './settings/slice';
import {sourceCacheSlice} from './sourceCache/slice';
import {spoilersSlice} from './spoilers/slice';
import {topicCacheSlice} from './topicCache/slice';

// A draft changes at every keystroke.
const DRAFT_OPTIONS = {writeIntervalMs: 300};

export function createRootReducer(storage: Storage) {
  return combineReducers({
    api: baseApi.reducer,
    device: deviceSlice.reducer,
    matches: matchesSlice.reducer,
    newBadges: newBadgesSlice.reducer,
    pendingVotes: pendingVotesSlice.reducer,
    playback: playbackSlice.reducer,
    pushToken: pushTokenSlice.reducer,
    session: sessionSlice.reducer,

    account: persistSlice(accountSlice, storage),
    articleCache: persistSlice(articleCacheSlice, storage),
    digest: persistSlice(digestSlice, storage),
    drafts: persistSlice(draftsSlice, storage, DRAFT_OPTIONS),
    feedbackDraft: persistSlice(feedbackDraftSlice, storage, DRAFT_OPTIONS),
    postCache: persistSlice(postCacheSlice, storage),
    preferences: persistSlice(preferencesSlice, storage),
    preferenceSync: persistSlice(preferenceSyncSlice, storage),
    purchase: persistSlice(purchaseSlice, storage),
    push: persistSlice(pushSlice, storage),
    recentSearches: persistSlice(recentSearchesSlice, storage),
    savedArticles: persistSlice(savedArticlesSlice, storage),
    scoreCache: persistSlice(scoreCacheSlice, storage),
    settings: persistSlice(settingsSlice, storage),
    sourceCache: persistSlice(sourceCacheSlice, storage),
    spoilers: persistSlice(spoilersSlice, storage),
    topicCache: persistSlice(topicCacheSlice, storage),
  });
}
