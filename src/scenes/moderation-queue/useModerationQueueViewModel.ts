import {HttpStatusCode} from 'axios';
import {useCallback, useState} from 'react';
import {hasErrorStatus} from 'data/api/errors';
import type {ModeratedMember} from 'data/api/generated/client';
import type {ModerationListName} from 'data/api/moderationApi';
import type {MemberSheetName} from 'features/moderation/MemberActionSheets/types';
import {useModerationList} from 'features/moderation/useModerationList';
import {getPaginationState} from 'features/query-state/getPaginationState';
import {useRefresh} from 'features/query-state/useRefresh';

export function useModerationQueueViewModel() {
  const [listName, setListName] = useState<ModerationListName>('queue');
  const {items, query} = useModerationList(listName);
  // The member outlives `openSheet`, so that a closing sheet keeps its content.
  const [sheetMember, setSheetMember] = useState<ModeratedMember>();
  const [openSheet, setOpenSheet] = useState<MemberSheetName | null>(null);

  const openMemberActions = useCallback((member: ModeratedMember) => {
    setSheetMember(member);
    setOpenSheet('menu');
  }, []);

  return {
    listName,
    setListName,
    items,
    query,
    // The stored role is stale after a moderator has been demoted.
    isForbidden: hasErrorStatus(query.error, HttpStatusCode.Forbidden),
    refresh: useRefresh(query.refetch),
    pagination: getPaginationState(query),
    openMemberActions,
    memberSheets: sheetMember && {member: sheetMember, openSheet, setOpenSheet},
  };
}
