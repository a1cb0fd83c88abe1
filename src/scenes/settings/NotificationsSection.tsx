import {MenuSection} from 'components/MenuSection';
import {SwitchRow} from 'components/SwitchRow';
import {useNotificationPermission} from 'features/notifications/useNotificationPermission';
import {useNotificationToggles} from 'features/notifications/useNotificationToggles';
import {translate} from 'i18n';
import {PermissionBanner} from './PermissionBanner';
import {PushServiceBanner} from './PushServiceBanner';

const TOGGLES = [
  {name: 'prominent', icon: 'trophy-outline'},
  {name: 'matchStart', icon: 'tennis'},
  {name: 'matchResult', icon: 'flag-checkered'},
] as const;

export function NotificationsSection() {
  const {status, openSystemSettings} = useNotificationPermission();
  const {toggles, setToggle} = useNotificationToggles();

  return (
    <>
      <PushServiceBanner />
      {status === 'denied' && <PermissionBanner onPress={openSystemSettings} />}
      <MenuSection title={translate('settings.sections.notifications')}>
        {TOGGLES.map(({name, icon}) => (
          <SwitchRow
            key={name}
            icon={icon}
            label={translate(`settings.notifications.${name}.label`)}
            description={translate(
              `settings.notifications.${name}.description`,
            )}
            value={toggles[name]}
            onValueChange={isOn => setToggle(name, isOn)}
          />
        ))}
      </MenuSection>
    </>
  );
}
