import {BufferedEmitter} from 'utils/BufferedEmitter';

/** Treats the page's fragment, as in `/#changeover://topic/iga-swiatek`, as an opened link. */
export function createBrowserDeepLinks(): BufferedEmitter<string> {
  const emitter = new BufferedEmitter<string>();

  function consumeFragment() {
    if (location.hash) {
      emitter.emit(location.hash.slice(1));
      history.replaceState(null, '', '/');
    }
  }

  consumeFragment();
  window.addEventListener('hashchange', consumeFragment);
  return emitter;
}
