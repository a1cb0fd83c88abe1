import * as Location from 'expo-location';
import {Linking} from 'react-native';
import type {Geolocation} from '../geolocation';

const MAX_POSITION_AGE_MS = 30 * 60_000;

export const nativeGeolocation: Geolocation = {
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },
  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },
  openSettings: () => Linking.openSettings(),
  async getCoarsePosition() {
    const position =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_POSITION_AGE_MS,
      })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Lowest,
        // Android would otherwise show a dialog at each return to the foreground.
        mayShowUserSettingsDialog: false,
      }));
    return position.coords;
  },
};
