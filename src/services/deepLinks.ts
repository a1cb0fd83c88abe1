import type {Unsubscribe} from 'types/subscription';

export interface DeepLinks {
  /** Calls `listener` with the URL that launched the app, if any, and then with each later one. */
  addListener(listener: (url: string) => void): Unsubscribe;
}
