import type {Account} from 'data/api/generated/client';
import {selectIsSignedIn} from '../session/slice';
import type {RootState} from '../types';
import {selectStoredMember} from './slice';

/** Returns the signed-in member, also offline, or null while signed out. */
export function selectCurrentMember(state: RootState): Account | null {
  return selectIsSignedIn(state) ? selectStoredMember(state) : null;
}
