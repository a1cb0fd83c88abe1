import {useMemo} from 'react';
import type {Topic} from 'data/api/generated/client';
import {useListSuggestedTopicsQuery} from 'data/api/topicsApi';
import {useAppSelector} from 'data/redux/hooks';
import {
  selectBlockedTopicIds,
  selectFollowedTopicIds,
} from 'data/redux/preferences/slice';

const PLAYER_COUNT = 5;
const TOURNAMENT_COUNT = 3;

function selectSuggestions(
  topics: Topic[],
  followedIds: string[],
  blockedIds: string[],
): Topic[] {
  const candidates = topics.filter(
    ({id, tourTopicId}) =>
      !followedIds.includes(id) &&
      !blockedIds.some(
        blockedId => blockedId === id || blockedId === tourTopicId,
      ),
  );
  return [
    ...candidates.filter(({type}) => type === 'player').slice(0, PLAYER_COUNT),
    ...candidates
      .filter(({type}) => type === 'tournament')
      .slice(0, TOURNAMENT_COUNT),
  ];
}

/** Prominent players and tournaments that are not followed, not blocked and not on a blocked tour. */
export function useFollowSuggestions() {
  const query = useListSuggestedTopicsQuery();
  const followedIds = useAppSelector(selectFollowedTopicIds);
  const blockedIds = useAppSelector(selectBlockedTopicIds);
  const topics = useMemo(
    () => selectSuggestions(query.data ?? [], followedIds, blockedIds),
    [blockedIds, followedIds, query.data],
  );
  return {topics, query};
}
