import {getCountry, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {DeviceInfo} from 'services/deviceInfo';
import {version} from '../../../package.json';

export const browserDeviceInfo: DeviceInfo = {
  getApplicationId: () => window.location.hostname,
  getAppVersion: () => version,
  getLocale: () => ({
    timeZone: getTimeZone(),
    region: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
