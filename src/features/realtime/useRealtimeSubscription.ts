import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {Match} from 'data/api/generated/client';
import {selectIsForeground} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useDependencies} from 'services/DependenciesContext';
import {useIsReconnecting} from './useIsReconnecting';

const POLL_INTERVAL_MS = 15_000;

interface EventPayloads {
  'match.updated': Match;
  'post.comment': {postId: string; commentId: string};
}

/** The `refetch` of an RTK Query hook, or any function that reloads the view. */
export type Refetch = () => PromiseLike<{startedTimeStamp?: number}> | void;

interface SubscriptionOptions<Event extends keyof EventPayloads> {
  rooms: string[];
  event: Event;
  onEvent: (payload: EventPayloads[Event]) => void;
  refetch: Refetch;
}

/**
 * Keeps a view current while it is visible. It calls `refetch` whenever events may have been
 * missed, and every 15 s while the socket is down. No option needs a stable identity.
 */
export function useRealtimeSubscription<Event extends keyof EventPayloads>({
  rooms,
  event,
  onEvent,
  refetch,
}: SubscriptionOptions<Event>): void {
  const {realtimeClient} = useDependencies();
  const isForeground = useAppSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground;
  const isReconnecting = useIsReconnecting();
  const isVisibleRef = useRef<boolean>(undefined);
  const serializedRooms = JSON.stringify([...new Set(rooms)].sort());

  const handleEvent = useEffectEvent(onEvent);
  const requestData = useEffectEvent(refetch);
  const resyncData = useEffectEvent(async () => {
    const requestTime = Date.now();
    const startTime = (await requestData())?.startedTimeStamp ?? requestTime;
    // RTK Query reuses a request in flight, whose response can predate a missed event.
    if (startTime < requestTime && isVisibleRef.current) {
      requestData();
    }
  });

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const wasHidden = isVisibleRef.current === false;
    isVisibleRef.current = true;
    if (wasHidden) {
      requestData();
    }
    return () => {
      isVisibleRef.current = false;
    };
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    return realtimeClient.addSubscription({
      rooms: JSON.parse(serializedRooms),
      event,
      onEvent: (payload: EventPayloads[Event]) => handleEvent(payload),
      onResync: () => resyncData(),
    });
  }, [event, isVisible, realtimeClient, serializedRooms]);

  useEffect(() => {
    if (!isVisible || !isReconnecting) {
      return undefined;
    }
    requestData();
    const timer = setInterval(() => requestData(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isReconnecting, isVisible]);
}
