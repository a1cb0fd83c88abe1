import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {reportClockOffset} from 'data/api/responseActions';
import type {DeviceLocale} from 'services/deviceInfo';

// Latency changes the measured offset on every response, which must not cause a render.
const CLOCK_OFFSET_TOLERANCE_MS = 2000;

interface DeviceState extends DeviceLocale {
  isOnline: boolean;
  isForeground: boolean;
  clockOffsetMs: number;
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  clockOffsetMs: 0,
  timeZone: 'UTC',
  region: '',
  uses24HourClock: true,
};

/** What the phone currently reports. It is not persisted. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setOnline(state, {payload}: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    setForeground(state, {payload}: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    setDeviceLocale(state, {payload}: PayloadAction<DeviceLocale>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(reportClockOffset, (state, {payload}) => {
      if (Math.abs(payload - state.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
        state.clockOffsetMs = payload;
      }
    });
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const {setOnline, setForeground, setDeviceLocale} = deviceSlice.actions;
export const {selectIsOnline, selectIsForeground, selectClockOffsetMs} =
  deviceSlice.selectors;
