import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

interface PushState {
  /** Stored, because Android does not report whether the user has ever been asked. */
  permission: NotificationPermission;
  /** Authorizes changes to this phone's row on the server. It is null while no row can exist. */
  deviceId: string | null;
}

const initialState: PushState = {permission: 'undetermined', deviceId: null};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    setNotificationPermission(
      state,
      {payload}: PayloadAction<NotificationPermission>,
    ) {
      state.permission = payload;
    },
    setPushDeviceId(state, {payload}: PayloadAction<string | null>) {
      state.deviceId = payload;
    },
  },
  selectors: {
    selectNotificationPermission: state => state.permission,
    selectPushDeviceId: state => state.deviceId,
  },
});

export const {setNotificationPermission, setPushDeviceId} = pushSlice.actions;
export const {selectNotificationPermission, selectPushDeviceId} =
  pushSlice.selectors;
