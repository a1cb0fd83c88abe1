import {
  getBuildNumber,
  getBundleId,
  getVersion,
} from 'react-native-device-info';
import {getCountry, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {DeviceInfo} from '../deviceInfo';

export const nativeDeviceInfo: DeviceInfo = {
  getApplicationId: getBundleId,
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
  getLocale: () => ({
    timeZone: getTimeZone(),
    region: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
