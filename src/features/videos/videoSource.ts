import {isWebUrl} from 'utils/urls';

const YOUTUBE_HOST_PATTERN =
  /^https?:\/\/([\w-]+\.)*(youtube\.com|youtube-nocookie\.com|youtu\.be)([/?#:]|$)/i;
// The server stores every YouTube link in this form.
const YOUTUBE_WATCH_URL_PATTERN =
  /^https:\/\/www\.youtube\.com\/watch\?v=([\w-]{11})$/;

/** What the embedded page posts when YouTube's player cannot load or refuses the video. */
export const EMBED_ERROR_MESSAGE = 'error';

type VideoSource = {type: 'media'; url: string} | {type: 'embed'; html: string};

function buildYouTubeHtml(videoId: string): string {
  return `<!doctype html>
<html>
<head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe {display: block; width: 100%; height: 100%; margin: 0; border: 0}</style>
</head>
<body>
<iframe id="player"
  src="https://www.youtube.com/embed/${videoId}?autoplay=1&playsinline=1&rel=0&enablejsapi=1"
  allow="autoplay; encrypted-media; fullscreen"
  referrerpolicy="strict-origin-when-cross-origin"></iframe>
<script>
function postError() {
  window.ReactNativeWebView.postMessage('${EMBED_ERROR_MESSAGE}');
}
function onYouTubeIframeAPIReady() {
  new YT.Player('player', {events: {onError: postError}});
}
</script>
<script src="https://www.youtube.com/iframe_api" onerror="postError()"></script>
</body>
</html>`;
}

/** Returns null if no player can play `videoUrl`. Only a validated video id enters the HTML. */
export function resolveVideoSource(
  videoUrl: string | null,
): VideoSource | null {
  if (!videoUrl || !isWebUrl(videoUrl)) {
    return null;
  }
  if (!YOUTUBE_HOST_PATTERN.test(videoUrl)) {
    return {type: 'media', url: videoUrl};
  }
  const videoId = YOUTUBE_WATCH_URL_PATTERN.exec(videoUrl)?.[1];
  return videoId ? {type: 'embed', html: buildYouTubeHtml(videoId)} : null;
}
