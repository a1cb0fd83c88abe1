import {useEffect, useState} from 'react';
import {useAppSelector} from '../hooks';
import {selectClockOffsetMs, selectIsForeground} from './slice';

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the server's time in epoch milliseconds, updated every `intervalMs` in the foreground. */
export function useServerTime(
  intervalMs: number = DEFAULT_INTERVAL_MS,
): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const isForeground = useAppSelector(selectIsForeground);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const delayMs = Math.max(0, deviceTime + intervalMs - Date.now());
    const timer = setTimeout(() => setDeviceTime(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [deviceTime, intervalMs, isForeground]);

  return deviceTime + clockOffsetMs;
}
