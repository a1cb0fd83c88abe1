import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDeleteAccountMutation} from 'data/api/accountApi';
import {getErrorMessage} from 'data/api/errors';
import {
  selectHasUnconfirmedDeletion,
  selectStoredMember,
} from 'data/redux/account/slice';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppDispatch, useAppSelector, useAppStore} from 'data/redux/hooks';
import {clearMemberData} from 'data/redux/session/actions';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

export function useDeleteAccountViewModel() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);
  const isRetry = useAppSelector(selectHasUnconfirmedDeletion);
  const [sendDeletion, {error, isLoading}] = useDeleteAccountMutation();
  const [eraseContent, setEraseContent] = useState(false);
  const [isConfirming, setConfirming] = useState(false);

  async function deleteAccount() {
    const result = await sendDeletion({eraseContent});
    setConfirming(false);
    // If an earlier attempt completed, the 401 of this one has cleared the member.
    const wasDeleted = isRetry && !selectStoredMember(store.getState());
    if (!result.error || wasDeleted) {
      navigation.dispatch(StackActions.popTo('Tabs'));
      dispatch(clearMemberData());
      showToast(translate('account.deletion.deleted'));
    }
  }

  return {
    eraseContent,
    error: error && getErrorMessage(error),
    isConfirming,
    isDeleting: isLoading,
    isOnline,
    toggleEraseContent: () => setEraseContent(!eraseContent),
    openConfirmation: () => setConfirming(true),
    closeConfirmation: () => setConfirming(false),
    deleteAccount,
  };
}
