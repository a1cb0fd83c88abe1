import {useState} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {MenuRow} from 'components/MenuRow';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectPendingEdits} from 'data/redux/preferenceSync/slice';
import {signOut} from 'data/redux/session/actions';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

export function SignOutRow({email}: {email: string}) {
  const dispatch = useAppDispatch();
  const hasPendingEdits = useAppSelector(selectPendingEdits).length > 0;
  const [isConfirming, setConfirming] = useState(false);

  function confirmSignOut() {
    setConfirming(false);
    dispatch(signOut());
    showToast(translate('profile.signOut.done'));
  }

  return (
    <>
      <MenuRow
        icon="logout"
        label={translate('profile.signOut.label')}
        description={email}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        title={translate('profile.signOut.title')}
        message={translate(
          `profile.signOut.${hasPendingEdits ? 'pendingEditsMessage' : 'message'}`,
        )}
        confirmLabel={translate('profile.signOut.label')}
        isVisible={isConfirming}
        onConfirm={confirmSignOut}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
