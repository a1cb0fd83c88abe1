import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {selectStoredMember} from 'data/redux/account/slice';
import {useAppSelector} from 'data/redux/hooks';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {SignedOutState} from 'features/sign-in/SignedOutState';
import {translate} from 'i18n';
import {ProfileForm} from './ProfileForm';

export function EditProfileScene() {
  // The stored member outlives a 401, and so do the form's unsaved values.
  const member = useAppSelector(selectStoredMember);
  return (
    <Screen>
      <ScreenHeader title={translate('account.edit.title')} />
      <OfflineBanner detail={translate('account.edit.offline')} />
      {member ? (
        <ProfileForm key={member.id} member={member} />
      ) : (
        <SignedOutState message={translate('account.edit.signedOut')} />
      )}
    </Screen>
  );
}
