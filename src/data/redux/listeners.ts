import {addContentRefetchListener} from './preferences/refetchListener';
import type {StartListening} from './types';

/** Registers every long-running flow. */
export function addListeners(startListening: StartListening): void {
  addContentRefetchListener(startListening);
}
