import type {NotificationToggles} from 'data/api/generated/client';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {editPreferences} from 'data/redux/preferences/slice';
import {selectEffectiveToggles} from 'data/redux/push/selectors';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';
import {useNotificationPermission} from './useNotificationPermission';

type NotificationToggleName = keyof NotificationToggles;

interface NotificationToggleControls {
  toggles: NotificationToggles;
  /** Asks for the permission first, if turning a toggle on needs it. */
  setToggle: (name: NotificationToggleName, isOn: boolean) => Promise<void>;
}

export function useNotificationToggles(): NotificationToggleControls {
  const dispatch = useAppDispatch();
  const toggles = useAppSelector(selectEffectiveToggles);
  const {status, requestPermission, openSystemSettings} =
    useNotificationPermission();

  async function setToggle(name: NotificationToggleName, isOn: boolean) {
    if (status === 'granted' || (await requestPermission())) {
      dispatch(editPreferences({type: 'setNotify', notify: {[name]: isOn}}));
    } else {
      showToast(translate('notifications.permissionNeeded'), {
        label: translate('notifications.openSettings'),
        onPress: openSystemSettings,
      });
    }
  }

  return {toggles, setToggle};
}
