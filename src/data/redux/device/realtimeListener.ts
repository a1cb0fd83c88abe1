import {isAnyOf} from '@reduxjs/toolkit';
import type {StartListening} from '../types';
import {setForeground, setOnline} from './slice';

/** Closes the socket in the background and offline, and reopens it without waiting for a backoff. */
export function addRealtimeListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(setForeground, setOnline),
    effect: (_action, {getState, extra}) => {
      const {isForeground, isOnline} = getState().device;
      extra.realtimeClient.setEnabled(isForeground && isOnline);
    },
  });
}
