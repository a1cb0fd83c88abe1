import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {requestNotificationPermission} from 'data/redux/push/permission';
import {
  selectNotificationPermission,
  type NotificationPermission,
} from 'data/redux/push/slice';
import {useDependencies} from 'services/DependenciesContext';

interface NotificationPermissionControls {
  status: NotificationPermission;
  /** Resolves to whether notifications are allowed. Allowing them turns the toggles on. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => void;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const dispatch = useAppDispatch();
  const {pushRegistrar} = useDependencies();
  return {
    status: useAppSelector(selectNotificationPermission),
    requestPermission: () => dispatch(requestNotificationPermission()),
    openSystemSettings: () => pushRegistrar.openSettings(),
  };
}
