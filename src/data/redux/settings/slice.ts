import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeviceLocale} from 'services/deviceInfo';

export type LocationLocale = Pick<DeviceLocale, 'timeZone' | 'region'>;

interface SettingsState {
  hasCompletedOnboarding: boolean;
  isSpoilerFree: boolean;
  /** Set while the user allows location. It overrides the phone's time zone and region. */
  locationLocale: LocationLocale | null;
}

const initialState: SettingsState = {
  hasCompletedOnboarding: false,
  isSpoilerFree: false,
  locationLocale: null,
};

/** Choices that belong to this phone and are never synchronized. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    completeOnboarding(state) {
      state.hasCompletedOnboarding = true;
    },
    setSpoilerFree(state, {payload}: PayloadAction<boolean>) {
      state.isSpoilerFree = payload;
    },
    setLocationLocale(state, {payload}: PayloadAction<LocationLocale | null>) {
      state.locationLocale = payload;
    },
  },
  selectors: {
    selectHasCompletedOnboarding: state => state.hasCompletedOnboarding,
    selectIsSpoilerFree: state => state.isSpoilerFree,
    selectLocationLocale: state => state.locationLocale,
  },
});

export const {completeOnboarding, setSpoilerFree, setLocationLocale} =
  settingsSlice.actions;
export const {
  selectHasCompletedOnboarding,
  selectIsSpoilerFree,
  selectLocationLocale,
} = settingsSlice.selectors;
