import {useEffect, useRef} from 'react';
import {useServerTime} from 'data/redux/device/useServerTime';
import {getStartOfDay} from 'utils/dates';

/** Calls `refetch` when a new day starts in `timeZone`, which changes the matches of each view. */
export function useMidnightRefetch(
  timeZone: string,
  refetch: () => unknown,
): void {
  const startOfDay = getStartOfDay(useServerTime(), timeZone);
  const loadedDayRef = useRef(startOfDay);

  useEffect(() => {
    if (startOfDay !== loadedDayRef.current) {
      loadedDayRef.current = startOfDay;
      refetch();
    }
  }, [refetch, startOfDay]);
}
