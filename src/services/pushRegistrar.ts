import type {RegisterPushTokenRequest} from 'data/api/generated/client';
import type {Unsubscribe} from 'types/subscription';

/** An APNs token, or a Web Push endpoint with its keys. */
export type PushToken = Pick<
  RegisterPushTokenRequest,
  'platform' | 'token' | 'webPushKeys'
>;

export interface PushRegistrar {
  /** False on an Android phone with neither Google Play services nor a UnifiedPush distributor. */
  hasPushService(): boolean;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the system remembers an answer. Resolves to that answer. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Asks the push service for a token, which goes to the token listeners. Only Android needs the key. */
  requestToken(fetchVapidKey: () => Promise<string>): Promise<void>;
  /** Calls `listener` with each requested token, and when the push service replaces it. */
  addTokenListener(listener: (token: PushToken) => void): Unsubscribe;
  /** Calls `listener` with the link of each tapped notification, including one that launched the app. */
  addTapListener(listener: (url: string) => void): Unsubscribe;
}
