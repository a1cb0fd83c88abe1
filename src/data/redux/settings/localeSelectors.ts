import {createSelector} from '@reduxjs/toolkit';
import type {TimeFormat} from 'utils/dates';
import type {RootState} from '../types';

export function selectTimeZone(state: RootState): string {
  return (state.settings.locationLocale ?? state.device).timeZone;
}

export function selectRegion(state: RootState): string {
  return (state.settings.locationLocale ?? state.device).region;
}

export const selectTimeFormat = createSelector(
  [selectTimeZone, (state: RootState) => state.device.uses24HourClock],
  (timeZone, uses24HourClock): TimeFormat => ({timeZone, uses24HourClock}),
);
