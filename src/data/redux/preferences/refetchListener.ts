import {shallowEqual} from 'react-redux';
import {REHYDRATE} from 'redux-persist';
import {baseApi, FILTERED_CONTENT_TAG} from 'data/api/baseApi';
import {buildContentFilterHeaders} from 'data/api/contentFilterHeaders';
import type {StartListening} from '../types';

const DEBOUNCE_DELAY_MS = 250;

/** Refetches what the server ranked or filtered, once a run of follows and blocks has ended. */
export function addContentRefetchListener(
  startListening: StartListening,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.preferences !== previousState.preferences &&
      !shallowEqual(
        buildContentFilterHeaders(state.preferences),
        buildContentFilterHeaders(previousState.preferences),
      ),
    effect: async (action, listener) => {
      // No request is sent before rehydration, so there is nothing to refetch.
      if (action.type === REHYDRATE) {
        return;
      }
      listener.cancelActiveListeners();
      await listener.delay(DEBOUNCE_DELAY_MS);
      listener.dispatch(baseApi.util.invalidateTags([FILTERED_CONTENT_TAG]));
    },
  });
}
