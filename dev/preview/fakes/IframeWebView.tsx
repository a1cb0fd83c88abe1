import type {WebViewProps} from 'services/webView';

const IFRAME_STYLE = {flex: 1, width: '100%', border: 0};

/** A cross-origin frame reports neither its history nor its errors. */
export function IframeWebView({url, title, onProgress}: WebViewProps) {
  return (
    <iframe
      src={url}
      title={title}
      style={IFRAME_STYLE}
      onLoad={() => onProgress(1)}
    />
  );
}
