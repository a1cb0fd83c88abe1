import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectHasSessionExpired} from 'data/redux/session/slice';

/** Opens the sign-in prompt above the current scene, once for each expired session. */
export function useSessionExpiryPrompt(): void {
  const navigation = useNavigation();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);

  useEffect(() => {
    if (hasSessionExpired) {
      navigation.navigate('SignIn');
    }
  }, [hasSessionExpired, navigation]);
}
