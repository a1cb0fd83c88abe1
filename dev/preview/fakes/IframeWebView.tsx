import type {WebViewProps} from 'services/webView';

const IFRAME_STYLE = {flex: 1, width: '100%', border: 0};

export function IframeWebView({url, title, onLoad}: WebViewProps) {
  return (
    <iframe src={url} title={title} style={IFRAME_STYLE} onLoad={onLoad} />
  );
}
