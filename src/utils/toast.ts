import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {translate} from 'i18n';

export const TOAST_DURATION_MS = 5000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  action?: ToastAction;
  shownAt: number;
}

/** Replaces the current toast. One with an `action` shows how long the action stays available. */
export function showToast(message: string, action?: ToastAction): void {
  const content: ToastContent = {message, action, shownAt: Date.now()};
  Toast.show({type: 'message', props: content});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, {label: translate('common.undo'), onPress: onUndo});
}
