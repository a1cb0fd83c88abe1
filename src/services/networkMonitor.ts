import type {Unsubscribe} from 'types/subscription';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and then on each change. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
