import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {spacing, TAB_BAR_HEIGHT} from 'theme';
import {TOAST_DURATION_MS, type ToastContent} from 'utils/toast';
import {useAndroidKeyboardHeight} from 'utils/useAndroidKeyboardHeight';
import {ToastCard} from './ToastCard';

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find its action.
  message: ({isVisible, props, hide}: ToastConfigParams<ToastContent>) =>
    isVisible && (
      <ToastCard key={props.shownAt} content={props} onHide={hide} />
    ),
};

/** Renders the toasts of `showToast`, above the tab bar or the keyboard. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const coveredHeight = Math.max(TAB_BAR_HEIGHT, useAndroidKeyboardHeight());
  return (
    <Toast
      type="message"
      position="bottom"
      config={TOAST_CONFIG}
      visibilityTime={TOAST_DURATION_MS}
      bottomOffset={insets.bottom + coveredHeight + spacing.lg}
    />
  );
}
