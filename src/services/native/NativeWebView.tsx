import {useImperativeHandle, useRef} from 'react';
import {WebView} from 'react-native-webview';
import {isWebUrl} from 'utils/urls';
import type {WebViewProps} from '../webView';

// The library passes any URL outside this list to another app, without asking the user.
const ALL_ORIGINS = ['*'];
// The rate of an iOS scroll view. Android's native view rejects its alias, `normal`.
const DECELERATION_RATE = 0.998;

/** Embedded frames start at `about:blank` or `about:srcdoc`. */
function isRequestAllowed({url}: {url: string}): boolean {
  return isWebUrl(url) || url.startsWith('about:');
}

export function NativeWebView({
  ref,
  url,
  title,
  onProgress,
  onNavigate,
  onError,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{uri: url}}
      aria-label={title}
      allowsInlineMediaPlayback
      decelerationRate={DECELERATION_RATE}
      mediaCapturePermissionGrantType="deny"
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isRequestAllowed}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onNavigationStateChange={onNavigate}
      onError={onError}
      // The system can end the page's process, which leaves the view blank.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
