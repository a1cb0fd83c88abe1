import {useEffect, useRef} from 'react';
import type {EmbeddedPlayerProps} from 'services/videoPlayers';

const IFRAME_STYLE = {width: '100%', height: '100%', border: 0};
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = {postMessage: message => parent.postMessage(message, '*')};
</script>`;

/** An iframe cannot take `baseUrl` as its origin, so the preview's own origin is the Referer. */
export function IframeEmbeddedPlayer({
  html,
  title,
  onMessage,
}: EmbeddedPlayerProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent) {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      title={title}
      allow="autoplay; encrypted-media; fullscreen"
      style={IFRAME_STYLE}
    />
  );
}
