import type {PreferencesRequest, UserPrefs} from 'data/api/generated/client';
import {inputLimits} from 'data/api/generated/inputLimits';
import type {Preferences} from '../preferences/edits';

const LIMITS = inputLimits.PreferencesRequest;

/** Returns the write that replaces `base`. An oversized list keeps its oldest ids. */
export function buildPreferencesRequest(
  preferences: Preferences,
  base: UserPrefs,
  serverTime: number,
): PreferencesRequest {
  const truncateList = (name: keyof typeof LIMITS) =>
    preferences[name].slice(0, LIMITS[name].maxItems);
  // `serverTime` is an estimate, and the server ignores a write that looks older than `base`.
  const updatedAt = Math.max(serverTime, Date.parse(base.updatedAt) + 1);
  return {
    followedTopicIds: truncateList('followedTopicIds'),
    blockedTopicIds: truncateList('blockedTopicIds'),
    blockedSourceIds: truncateList('blockedSourceIds'),
    notify: preferences.notify,
    updatedAt: new Date(updatedAt).toISOString(),
    expectedUpdatedAt: base.updatedAt,
  };
}
