import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import type {PreferenceEdit} from 'data/redux/preferences/edits';
import {editPreferencesWithinLimits} from 'data/redux/preferences/limits';
import {
  selectBlockedTopicIds,
  selectFollowedTopicIds,
} from 'data/redux/preferences/slice';
import {cacheTopic} from 'data/redux/topicCache/slice';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {showUndoToast} from 'utils/toast';

type TopicEditType = Extract<PreferenceEdit, {topicId: string}>['type'];

interface TopicPreference {
  isFollowed: boolean;
  isBlocked: boolean;
  followTopic: () => void;
  /** Follows or unfollows without a toast, for a control that stays on screen and shows the state. */
  toggleFollow: () => void;
  unfollowTopic: () => void;
  blockTopic: () => void;
  unblockTopic: () => void;
}

/** Unfollow, block and unblock offer Undo. An edit past a limit is refused with a toast. */
export function useTopicPreference(topic: TopicSummary): TopicPreference {
  const dispatch = useAppDispatch();
  const {id: topicId, name} = topic;
  const isFollowed = useAppSelector(state =>
    selectFollowedTopicIds(state).includes(topicId),
  );
  const isBlocked = useAppSelector(state =>
    selectBlockedTopicIds(state).includes(topicId),
  );

  function applyEdit(type: TopicEditType): boolean {
    return dispatch(editPreferencesWithinLimits({type, topicId}));
  }

  function followTopic() {
    dispatch(cacheTopic(topic));
    applyEdit('followTopic');
  }

  function unfollowTopic() {
    applyEdit('unfollowTopic');
    showUndoToast(translate('topics.toasts.unfollowed', {name}), () =>
      applyEdit('followTopic'),
    );
  }

  function blockTopic() {
    dispatch(cacheTopic(topic));
    if (applyEdit('blockTopic')) {
      showUndoToast(translate('topics.toasts.blocked', {name}), () =>
        applyEdit(isFollowed ? 'followTopic' : 'unblockTopic'),
      );
    }
  }

  function unblockTopic() {
    applyEdit('unblockTopic');
    showUndoToast(translate('topics.toasts.unblocked', {name}), () =>
      applyEdit('blockTopic'),
    );
  }

  return {
    isFollowed,
    isBlocked,
    followTopic,
    toggleFollow: isFollowed ? () => applyEdit('unfollowTopic') : followTopic,
    unfollowTopic,
    blockTopic,
    unblockTopic,
  };
}
