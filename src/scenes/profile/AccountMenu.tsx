import {useNavigation} from '@react-navigation/native';
import {LinkRow} from 'components/LinkRow';
import {MenuSection} from 'components/MenuSection';
import type {Account} from 'data/api/generated/client';
import {translate} from 'i18n';
import {SignOutRow} from './SignOutRow';

export function AccountMenu({member}: {member: Account | null}) {
  const navigation = useNavigation();
  return (
    <MenuSection
      title={translate(`profile.menu.${member ? 'accountTitle' : 'appTitle'}`)}>
      <LinkRow
        icon="cog-outline"
        label={translate('settings.title')}
        description={translate('profile.menu.settingsDescription')}
        onPress={() => navigation.navigate('Settings')}
      />
      {member && <SignOutRow email={member.email} />}
      {member && (
        <LinkRow
          icon="trash-can-outline"
          label={translate('settings.deleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
    </MenuSection>
  );
}
