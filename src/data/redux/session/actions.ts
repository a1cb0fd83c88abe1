import {createAction} from '@reduxjs/toolkit';
import type {Session} from 'data/api/generated/client';

export const startSession = createAction<Session>('session/startSession');

/** Dispatches `clearMemberData` at once, also offline, and queues the token for revocation. */
export const signOut = createAction('session/signOut');

/**
 * Resets every slice that holds a member's data. It follows sign-out, account deletion and
 * sign-in by a different member, but not a 401.
 */
export const clearMemberData = createAction('session/clearMemberData');
