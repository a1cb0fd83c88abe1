import {useEffect, useReducer, useState} from 'react';

const DEFAULT_INTERVAL_MS = 2000;

interface PollingState<Value> {
  /** The last value that loaded. */
  value?: Value;
  hasFailed: boolean;
}

/** Calls `loadValue`, which must be stable, every `intervalMs` while the tab is visible and online. */
export function usePolling<Value>(
  loadValue: () => Promise<Value>,
  intervalMs: number = DEFAULT_INTERVAL_MS,
): PollingState<Value> & {reloadValue: () => void} {
  const [state, setState] = useState<PollingState<Value>>({hasFailed: false});
  const [reloadCount, reloadValue] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    let isCancelled = false;
    let timer: number | undefined;

    async function pollValue() {
      const isPaused = document.hidden || !navigator.onLine;
      const changes = isPaused
        ? {}
        : await loadValue().then(
            value => ({value, hasFailed: false}),
            () => ({hasFailed: true}),
          );
      if (!isCancelled) {
        setState(previousState => ({...previousState, ...changes}));
        timer = window.setTimeout(pollValue, intervalMs);
      }
    }

    pollValue();
    return () => {
      isCancelled = true;
      window.clearTimeout(timer);
    };
  }, [intervalMs, loadValue, reloadCount]);

  return {...state, reloadValue};
}
