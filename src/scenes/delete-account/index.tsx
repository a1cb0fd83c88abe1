import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppSelector} from 'data/redux/hooks';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {SignedOutState} from 'features/sign-in/SignedOutState';
import {translate} from 'i18n';
import {DeletionForm} from './DeletionForm';

export function DeleteAccountScene() {
  const member = useAppSelector(selectCurrentMember);
  return (
    <Screen>
      <ScreenHeader title={translate('account.deletion.title')} />
      <OfflineBanner detail={translate('account.deletion.offline')} />
      {member ? (
        <DeletionForm member={member} />
      ) : (
        <SignedOutState message={translate('account.deletion.signedOut')} />
      )}
    </Screen>
  );
}
