import {useSyncExternalStore} from 'react';
import {Keyboard, Platform} from 'react-native';
import type {Unsubscribe} from 'types/subscription';

function addKeyboardListener(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

function getKeyboardHeight(): number {
  return Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/**
 * Returns the keyboard's height above the bottom inset, or 0 on iOS. An edge-to-edge Android
 * window is not resized for the keyboard.
 */
export function useAndroidKeyboardHeight(): number {
  return useSyncExternalStore(addKeyboardListener, getKeyboardHeight);
}
