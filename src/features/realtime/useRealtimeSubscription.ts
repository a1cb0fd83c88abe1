import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {Match} from 'data/api/generated/client';
import {selectIsForeground, selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useDependencies} from 'services/DependenciesContext';
import {
  POLL_INTERVAL_MS,
  ResyncScheduler,
  type Refetch,
} from './ResyncScheduler';
import {useIsReconnecting} from './useIsReconnecting';

interface EventPayloads {
  'match.updated': Match;
  'match.deleted': {id: string};
  'post.comment': {postId: string; commentId: string};
}

type EventName = keyof EventPayloads;

/** `scheduleRefetch` calls `refetch` within 3 s, once for a burst of events. */
type EventHandlers = {
  [Event in EventName]?: (
    payload: EventPayloads[Event],
    scheduleRefetch: () => void,
  ) => void;
};

interface SubscriptionOptions {
  rooms: string[];
  handlers: EventHandlers;
  refetch: Refetch;
}

/**
 * Keeps a view current while it is visible and online. It calls `refetch` whenever events may
 * have been missed, and polls while the socket is down. No option needs a stable identity.
 */
export function useRealtimeSubscription({
  rooms,
  handlers,
  refetch,
}: SubscriptionOptions): void {
  const {realtimeClient} = useDependencies();
  const isForeground = useAppSelector(selectIsForeground);
  const isOnline = useAppSelector(selectIsOnline);
  const isActive = useIsFocused() && isForeground && isOnline;
  const isReconnecting = useIsReconnecting();
  const wasActiveRef = useRef(isActive);
  const serializedRooms = JSON.stringify([...rooms].sort());

  const handleEvent = useEffectEvent(
    <Event extends EventName>(
      event: Event,
      payload: EventPayloads[Event],
      scheduleRefetch: () => void,
    ) => handlers[event]?.(payload, scheduleRefetch),
  );
  const requestData = useEffectEvent(refetch);

  useEffect(() => {
    if (isActive && !wasActiveRef.current) {
      requestData();
    }
    wasActiveRef.current = isActive;
  }, [isActive]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const scheduler = new ResyncScheduler(() => requestData());
    const removeSubscription = realtimeClient.addSubscription({
      rooms: JSON.parse(serializedRooms),
      onEvent: (event: EventName, payload: EventPayloads[EventName]) =>
        handleEvent(event, payload, () => scheduler.scheduleResync()),
      onResync: () => scheduler.runResync(),
    });
    return () => {
      removeSubscription();
      scheduler.stopResyncs();
    };
  }, [isActive, realtimeClient, serializedRooms]);

  useEffect(() => {
    if (!isActive || !isReconnecting) {
      return undefined;
    }
    const scheduler = new ResyncScheduler(() => requestData());
    scheduler.runResync();
    const timer = setInterval(() => scheduler.runResync(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      scheduler.stopResyncs();
    };
  }, [isActive, isReconnecting]);
}
