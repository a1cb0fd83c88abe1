import {useNavigation} from '@react-navigation/native';
import {LinkRow} from 'components/LinkRow';
import {MenuSection} from 'components/MenuSection';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsSignedIn} from 'data/redux/session/slice';
import {ExportDataRow} from 'features/account/ExportDataRow';
import {useOpenPublicPage} from 'features/account/useOpenPublicPage';
import {translate} from 'i18n';
import {ClearCacheRow} from './ClearCacheRow';

export function PrivacySection() {
  const navigation = useNavigation();
  const openPublicPage = useOpenPublicPage();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <MenuSection title={translate('settings.sections.privacy')}>
      <LinkRow
        icon="shield-check-outline"
        label={translate('account.pages.privacy')}
        onPress={() => openPublicPage('privacy')}
      />
      <ClearCacheRow />
      {isSignedIn && <ExportDataRow />}
      {isSignedIn && (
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
