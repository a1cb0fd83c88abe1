import {createAction} from '@reduxjs/toolkit';

/** The server answered 401 to the current session token. */
export const expireSession = createAction('api/expireSession');

/** The payload is the server's clock minus the phone's, in milliseconds. */
export const reportClockOffset = createAction<number>('api/reportClockOffset');
