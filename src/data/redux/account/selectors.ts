import {selectIsSignedIn} from '../session/slice';
import type {RootState} from '../types';
import {selectStoredMember, type StoredMember} from './slice';

/** Returns the signed-in member, also offline, or null while signed out. */
export function selectCurrentMember(state: RootState): StoredMember | null {
  return selectIsSignedIn(state) ? selectStoredMember(state) : null;
}
