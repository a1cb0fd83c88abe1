import {v4 as createUuid} from 'uuid';
import {isInvalidInputError} from 'data/api/errors';
import {generatedApi} from 'data/api/generated/client';
import type {AppThunk} from '../types';
import type {PushRegistration} from './selectors';
import {selectPushDeviceId, setPushDeviceId} from './slice';

const {deletePushToken, getVapidKey, registerPushToken} =
  generatedApi.endpoints;

function fetchVapidKey(): AppThunk<Promise<string>> {
  return async dispatch => {
    const {publicKey} = await dispatch(
      getVapidKey.initiate(undefined, {subscribe: false}),
    ).unwrap();
    return publicKey;
  };
}

function saveRegistration({
  pushToken,
  ...settings
}: PushRegistration): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {pushRegistrar}) => {
    if (!pushToken) {
      await pushRegistrar.requestToken(() => dispatch(fetchVapidKey()));
      return false;
    }
    // Stored before the request, because the server can save the row and lose the response.
    const deviceId = selectPushDeviceId(getState()) ?? createUuid();
    dispatch(setPushDeviceId(deviceId));
    const registerPushTokenRequest = {deviceId, ...pushToken, ...settings};
    await dispatch(
      registerPushToken.initiate({registerPushTokenRequest}, {track: false}),
    ).unwrap();
    return true;
  };
}

function deleteRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const deviceId = selectPushDeviceId(getState());
    if (deviceId) {
      const deletePushTokenRequest = {deviceId};
      await dispatch(
        deletePushToken.initiate({deletePushTokenRequest}, {track: false}),
      ).unwrap();
      dispatch(setPushDeviceId(null));
    }
  };
}

/** Makes the server's row match `registration`. Resolves to false if it needs another attempt. */
export function synchronizeRegistration(
  registration: PushRegistration | null,
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    try {
      if (registration) {
        return await dispatch(saveRegistration(registration));
      }
      await dispatch(deleteRegistration());
      return true;
    } catch (error) {
      // The server would refuse the same request again, as with an unlisted Web Push host.
      return isInvalidInputError(error);
    }
  };
}
