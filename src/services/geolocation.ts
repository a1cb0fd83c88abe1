export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocation {
  /** Shows the system prompt if it can still be shown, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Returns a position accurate to a few kilometres. Rejects when the phone has none. */
  getCoarsePosition(): Promise<Coordinates>;
}
