export interface DeviceLocale {
  /** An IANA name, such as `Europe/Rome`. */
  timeZone: string;
  /** An ISO 3166-1 alpha-2 code. */
  region: string;
  uses24HourClock: boolean;
}

export interface DeviceInfo {
  /** The bundle identifier on iOS and the package name on Android. */
  getApplicationId(): string;
  getAppVersion(): string;
  getLocale(): DeviceLocale;
}
