import {useCallback, useSyncExternalStore} from 'react';
import type {Match} from 'data/api/generated/client';
import {selectClockOffsetMs, selectIsForeground} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {getDelayDeadline} from './matchRules';

// A timer can fire slightly before the clock reaches its deadline.
const TIMER_MARGIN_MS = 50;

/** Becomes true by itself once a live match's data is 2 minutes old by the server's clock. */
export function useIsMatchDelayed(match: Match): boolean {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const isForeground = useAppSelector(selectIsForeground);
  const isLive = match.status === 'live';
  const deviceDeadline = getDelayDeadline(match) - clockOffsetMs;

  const addDeadlineListener = useCallback(
    (listener: () => void) => {
      const delayMs = deviceDeadline + TIMER_MARGIN_MS - Date.now();
      const isPending = isLive && isForeground && delayMs > 0;
      const timer = isPending ? setTimeout(listener, delayMs) : undefined;
      return () => clearTimeout(timer);
    },
    [deviceDeadline, isForeground, isLive],
  );

  return useSyncExternalStore(
    addDeadlineListener,
    () => isLive && Date.now() > deviceDeadline,
  );
}
