import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../webView';

export function NativeWebView({url, title, onLoad, onError}: WebViewProps) {
  return (
    <WebView
      source={{uri: url}}
      aria-label={title}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
