import {getErrorMessage} from 'data/api/errors';
import type {TargetRequest} from 'data/api/generated/client';
import {moderationApi, type ModerationListName} from 'data/api/moderationApi';
import type {AppThunk} from 'data/redux/types';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

/** A decision removes its target from `listName`, and its toast offers `reverse`. */
const DECISIONS = {
  hide: {endpoint: 'hideItem', listName: 'queue', reverse: 'restore'},
  dismiss: {endpoint: 'dismissReports', listName: 'queue', reverse: 'hide'},
  restore: {endpoint: 'restoreItem', listName: 'hidden', reverse: 'hide'},
} as const;

export type Decision = keyof typeof DECISIONS;

function removeListedItem(listName: ModerationListName, targetId: string) {
  return moderationApi.util.updateQueryData(
    'listModerationPages',
    listName,
    ({pages}) => {
      for (const page of pages) {
        page.items = page.items.filter(item => item.targetId !== targetId);
      }
    },
  );
}

/** Sends a moderator's decision. It ends in a toast with the result or the cause of failure. */
export function submitDecision(
  decision: Decision,
  target: TargetRequest,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const {endpoint, listName, reverse} = DECISIONS[decision];
    const {error} = await dispatch(
      moderationApi.endpoints[endpoint].initiate({targetRequest: target}),
    );
    if (error) {
      showToast(getErrorMessage(error));
      return;
    }
    dispatch(removeListedItem(listName, target.targetId));
    const reverseAction = {
      label: translate(`moderation.decisions.${decision}.reverse`),
      onPress: () => dispatch(submitDecision(reverse, target)),
    };
    showToast(
      translate(`moderation.decisions.${decision}.done`, {
        type: translate(`moderation.item.types.${target.targetType}`),
      }),
      // A profile cannot be hidden.
      target.targetType === 'profile' ? undefined : reverseAction,
    );
  };
}
