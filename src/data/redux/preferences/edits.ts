import {shallowEqual} from 'react-redux';
import type {UserPrefs} from 'data/api/generated/client';

export type Preferences = Pick<
  UserPrefs,
  'followedTopicIds' | 'blockedTopicIds' | 'blockedSourceIds' | 'notify'
>;

/** One change by the user. Edits are data, so that they can be queued and applied again. */
export type PreferenceEdit =
  | {
      type: 'followTopic' | 'unfollowTopic' | 'blockTopic' | 'unblockTopic';
      topicId: string;
    }
  | {type: 'blockSource' | 'unblockSource'; sourceId: string}
  | {type: 'setNotify'; notify: Partial<Preferences['notify']>}
  | {type: 'merge'; preferences: Preferences};

function addId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids : [...ids, id];
}

function removeId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(other => other !== id) : ids;
}

export function hasEnabledToggle(toggles: Preferences['notify']): boolean {
  return Object.values(toggles).includes(true);
}

/** Combines both sides' follows and blocks, and a block wins. */
function mergePreferences(
  account: Preferences,
  phone: Preferences,
): Preferences {
  const blockedTopicIds = phone.blockedTopicIds.reduce(
    addId,
    account.blockedTopicIds,
  );
  return {
    followedTopicIds: phone.followedTopicIds
      .reduce(addId, account.followedTopicIds)
      .filter(id => !blockedTopicIds.includes(id)),
    blockedTopicIds,
    blockedSourceIds: phone.blockedSourceIds.reduce(
      addId,
      account.blockedSourceIds,
    ),
    // A new phone's default toggles must not replace those that the member chose.
    notify: hasEnabledToggle(account.notify) ? account.notify : phone.notify,
  };
}

/** Drops the other fields of a server document or of the persisted slice. */
export function pickPreferences(source: Preferences): Preferences {
  const {followedTopicIds, blockedTopicIds, blockedSourceIds, notify} = source;
  return {followedTopicIds, blockedTopicIds, blockedSourceIds, notify};
}

export function arePreferencesEqual(
  first: Preferences,
  second: Preferences,
): boolean {
  return (
    shallowEqual(first.followedTopicIds, second.followedTopicIds) &&
    shallowEqual(first.blockedTopicIds, second.blockedTopicIds) &&
    shallowEqual(first.blockedSourceIds, second.blockedSourceIds) &&
    shallowEqual(first.notify, second.notify)
  );
}

/** A topic is never both followed and blocked: each of the two edits undoes the other. */
export function applyPreferenceEdit(
  preferences: Preferences,
  edit: PreferenceEdit,
): Preferences {
  const {followedTopicIds, blockedTopicIds, blockedSourceIds} = preferences;
  switch (edit.type) {
    case 'followTopic':
      return {
        ...preferences,
        followedTopicIds: addId(followedTopicIds, edit.topicId),
        blockedTopicIds: removeId(blockedTopicIds, edit.topicId),
      };
    case 'unfollowTopic':
      return {
        ...preferences,
        followedTopicIds: removeId(followedTopicIds, edit.topicId),
      };
    case 'blockTopic':
      return {
        ...preferences,
        followedTopicIds: removeId(followedTopicIds, edit.topicId),
        blockedTopicIds: addId(blockedTopicIds, edit.topicId),
      };
    case 'unblockTopic':
      return {
        ...preferences,
        blockedTopicIds: removeId(blockedTopicIds, edit.topicId),
      };
    case 'blockSource':
      return {
        ...preferences,
        blockedSourceIds: addId(blockedSourceIds, edit.sourceId),
      };
    case 'unblockSource':
      return {
        ...preferences,
        blockedSourceIds: removeId(blockedSourceIds, edit.sourceId),
      };
    case 'setNotify':
      return {...preferences, notify: {...preferences.notify, ...edit.notify}};
    case 'merge':
      return mergePreferences(preferences, edit.preferences);
  }
}
