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
  | {type: 'setNotify'; notify: Partial<Preferences['notify']>};

function addId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids : [...ids, id];
}

function removeId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(other => other !== id) : ids;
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
  }
}
