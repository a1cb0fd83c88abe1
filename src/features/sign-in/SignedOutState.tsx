import {useNavigation} from '@react-navigation/native';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';

/** Fills a scene that needs an account. */
export function SignedOutState({message}: {message: string}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-outline"
      title={translate('signIn.signedOut')}
      message={message}
      action={{
        label: translate('signIn.title'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
