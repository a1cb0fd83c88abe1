import {addContentRefetchListener} from './preferences/refetchListener';
import {addSessionListeners} from './session/listeners';
import type {StartListening} from './types';

/** Registers every long-running flow. */
export function addListeners(startListening: StartListening): void {
  addContentRefetchListener(startListening);
  addSessionListeners(startListening);
}
