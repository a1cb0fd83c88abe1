const PLAYBACK_MESSAGE_PATTERN = /play\(\) request|no supported source/;

/**
 * react-native-video's browser build leaves the promise of `play()` unhandled. It rejects when
 * a video is stopped while loading, and on a failure that `onError` reports too.
 */
export function ignorePlaybackRejections(): void {
  window.addEventListener('unhandledrejection', event => {
    if (
      event.reason instanceof DOMException &&
      PLAYBACK_MESSAGE_PATTERN.test(event.reason.message)
    ) {
      event.preventDefault();
    }
  });
}
