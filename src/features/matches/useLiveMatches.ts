import {useEffect} from 'react';
import type {Match} from 'data/api/generated/client';
import {useAppStore} from 'data/redux/hooks';
import {receiveMatches, selectMatchById} from 'data/redux/matches/slice';
import type {Refetch} from 'features/realtime/ResyncScheduler';
import {useRealtimeSubscription} from 'features/realtime/useRealtimeSubscription';

// The server's limit for one socket.
const MAX_ROOM_COUNT = 100;

interface LiveMatchesOptions {
  /** Tournaments to watch besides those of `matches`, to see a match start. */
  tournamentIds?: readonly string[];
  /** The view lists every live match, so an unknown one is missing from it. */
  hasAllLiveMatches?: boolean;
}

/** Whether an update can add a match to a list, remove it or move it. */
function canChangeLists(
  match: Match,
  previous: Match | undefined,
  hasAllLiveMatches: boolean,
): boolean {
  if (previous) {
    return (
      match.version > previous.version &&
      (match.status !== previous.status ||
        match.startTime !== previous.startTime)
    );
  }
  const hasStartedEarlier =
    match.status === 'live' && match.sets.some(set => set.a + set.b > 0);
  return hasAllLiveMatches || !hasStartedEarlier;
}

/**
 * Keeps the rows of `matches` current while the view is visible. A point renders only its own
 * row; a change of status also calls `refetch`, so that the server orders the list again.
 */
export function useLiveMatches(
  matches: readonly Match[] | undefined,
  refetch: Refetch,
  {tournamentIds = [], hasAllLiveMatches = false}: LiveMatchesOptions = {},
): void {
  const store = useAppStore();

  useEffect(() => {
    if (matches?.length) {
      store.dispatch(receiveMatches(matches));
    }
  }, [matches, store]);

  const watchedIds = new Set([
    ...tournamentIds,
    ...(matches ?? []).map(match => match.tournamentId),
  ]);

  useRealtimeSubscription({
    rooms: [...watchedIds].slice(0, MAX_ROOM_COUNT).map(id => `scores:${id}`),
    handlers: {
      'match.updated': (match, scheduleRefetch) => {
        const previous = selectMatchById(store.getState(), match.id);
        store.dispatch(receiveMatches([match]));
        if (canChangeLists(match, previous, hasAllLiveMatches)) {
          scheduleRefetch();
        }
      },
      'match.deleted': (_match, scheduleRefetch) => scheduleRefetch(),
    },
    refetch,
  });
}
