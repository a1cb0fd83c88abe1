import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import type {Unsubscribe} from 'types/subscription';
import type {AppThunk} from '../types';
import {setDeviceLocale, setForeground, setOnline} from './slice';

/** Reports the network, foreground and locale state to the store and to RTK Query. */
export function observeDevice(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {deviceInfo, networkMonitor}) =>
    setupListeners(dispatch, (_dispatch, queryActions) => {
      dispatch(setDeviceLocale(deviceInfo.getLocale()));

      const removeNetworkListener = networkMonitor.addListener(isOnline => {
        if (isOnline !== getState().device.isOnline) {
          dispatch(setOnline(isOnline));
          dispatch(
            isOnline ? queryActions.onOnline() : queryActions.onOffline(),
          );
        }
      });

      const appStateSubscription = AppState.addEventListener(
        'change',
        status => {
          // iOS is `inactive` under a system prompt, where the app is still visible.
          const isForeground = status !== 'background';
          if (isForeground !== getState().device.isForeground) {
            dispatch(setDeviceLocale(deviceInfo.getLocale()));
            dispatch(setForeground(isForeground));
            dispatch(
              isForeground
                ? queryActions.onFocus()
                : queryActions.onFocusLost(),
            );
          }
        },
      );

      return () => {
        removeNetworkListener();
        appStateSubscription.remove();
      };
    });
}
